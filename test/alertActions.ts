import type { CarState } from "@/dev/module/ModuleState";
import { STATE_INTERVAL_MS } from "@/dev/module/SecureSession";
import type { Alert } from "@/domain/alerts/Alert";
import type { AlertNotification } from "@/domain/ports/Notifier";
import type { TestApp } from "@/test/launchApp";

/** Changes the car, then waits for `frameCount` state frames. Two are enough for any rule. */
export function reportCarState(
  { clock, simulatedModule }: TestApp,
  changes: Partial<CarState>,
  frameCount = 2,
): Promise<void> {
  simulatedModule.updateCar(changes);
  return clock.advanceTime(frameCount * STATE_INTERVAL_MS);
}

/** The first page, newest first. */
export async function listAlerts({ services }: TestApp): Promise<Alert[]> {
  return (await services.alertHistory.listAlerts()).items;
}

export function getDeliveredNotifications({
  phone,
}: TestApp): AlertNotification[] {
  return phone.store.getState().deliveredNotifications;
}

/** Returns a live list of the in-app banners. */
export function recordBanners({ services }: TestApp): AlertNotification[] {
  const banners: AlertNotification[] = [];
  services.notifications.events.on("bannerRequested", (_alert, banner) =>
    banners.push(banner),
  );
  return banners;
}
