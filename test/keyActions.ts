import { SECOND_MS } from "@/core/durations";
import type { CommandResult } from "@/domain/commands/Command";
import type { CommandDispatcher } from "@/domain/commands/CommandDispatcher";
import type { LinkStatus } from "@/domain/connection/ConnectionState";
import { SETTLE_MS, type TestApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

/** Long enough for a reconnection, or for the fix that follows a drop. */
const LINK_CHANGE_MS = 5 * SECOND_MS;

/** Advances the clock until the command has a result. */
export function runCommand(
  { clock, services }: TestApp,
  ...parameters: Parameters<CommandDispatcher["sendCommand"]>
): Promise<CommandResult> {
  return runUntilSettled(clock, services.commands.sendCommand(...parameters));
}

export function dropLink(
  { clock, link, simulatedModule }: TestApp,
  durationMs = LINK_CHANGE_MS,
): Promise<void> {
  link.setInRange(simulatedModule.id, false);
  return clock.advanceTime(durationMs);
}

export function restoreLink(
  { clock, link, simulatedModule }: TestApp,
  durationMs = LINK_CHANGE_MS,
): Promise<void> {
  link.setInRange(simulatedModule.id, true);
  return clock.advanceTime(durationMs);
}

/** Drops the link for an instant, and gives the app time to reconnect. */
export async function interruptLink(app: TestApp): Promise<void> {
  await dropLink(app, 0);
  await restoreLink(app, SETTLE_MS);
}

export function getLinkStatus({ services }: TestApp): LinkStatus {
  return services.connection.store.getState().status;
}

/** Returns a live list of the changes of the link badge. */
export function recordLinkStatuses({ services }: TestApp): LinkStatus[] {
  const statuses: LinkStatus[] = [];
  services.connection.store.subscribe(({ status }, previous) => {
    if (status !== previous.status) statuses.push(status);
  });
  return statuses;
}
