import type { IconName } from "@/design-system/tokens";
import type { PhoneState } from "@/dev/phone/PhoneState";
import type { SettingsPage } from "@/domain/ports/SystemSettings";

const SETTINGS_PAGE_NAMES: Record<SettingsPage, string> = {
  app: "Fobless permissions",
  bluetooth: "Bluetooth",
  location: "Location services",
  batteryOptimisation: "Battery optimisation",
};

interface ExternalAppView {
  title: string;
  icon: IconName;
  /** What the app has handed to it so far, oldest first. */
  listRequests(state: PhoneState): string[];
}

export const EXTERNAL_APP_VIEWS: ExternalAppView[] = [
  {
    title: "Link opened",
    icon: "open-in-new",
    listRequests: (state) => state.openedUrls,
  },
  {
    title: "Share sheet opened",
    icon: "share-variant",
    listRequests: (state) => state.sharedTexts,
  },
  {
    title: "Settings opened",
    icon: "cog",
    listRequests: (state) =>
      state.openedSettingsPages.map((page) => SETTINGS_PAGE_NAMES[page]),
  },
];
