import { activity } from "@/i18n/resources/en/activity";
import { alerts } from "@/i18n/resources/en/alerts";
import { alertTexts } from "@/i18n/resources/en/alertTexts";
import { appSettings } from "@/i18n/resources/en/appSettings";
import { calibration } from "@/i18n/resources/en/calibration";
import { climate } from "@/i18n/resources/en/climate";
import { commands } from "@/i18n/resources/en/commands";
import { common } from "@/i18n/resources/en/common";
import { garage } from "@/i18n/resources/en/garage";
import { home } from "@/i18n/resources/en/home";
import { locate } from "@/i18n/resources/en/locate";
import { onboarding } from "@/i18n/resources/en/onboarding";
import { pairing } from "@/i18n/resources/en/pairing";
import { proximity } from "@/i18n/resources/en/proximity";
import { recovery } from "@/i18n/resources/en/recovery";
import { status } from "@/i18n/resources/en/status";
import { system } from "@/i18n/resources/en/system";
import { vehicle } from "@/i18n/resources/en/vehicle";
import { vehicleSettings } from "@/i18n/resources/en/vehicleSettings";

export const en = {
  activity,
  alertTexts,
  alerts,
  appSettings,
  calibration,
  climate,
  commands,
  common,
  garage,
  home,
  locate,
  onboarding,
  pairing,
  proximity,
  recovery,
  status,
  system,
  vehicle,
  vehicleSettings,
} as const;
