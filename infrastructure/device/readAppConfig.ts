import Constants from "expo-constants";
import { Platform } from "react-native";
import type { AppInfo } from "@/domain/ports/AppInfo";

interface AppConfig {
  appInfo: AppInfo;
  sentryDsn: string | null;
  /** Without a key for this platform, mounting a Google map crashes natively. */
  hasMapsKey: boolean;
}

/** Reads what app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  const { version = "", extra } = Constants.expoConfig ?? {};
  return {
    appInfo: { version, platform },
    sentryDsn: extra?.sentryDsn || null,
    hasMapsKey: extra?.hasMapsKey?.[platform] === true,
  };
}
