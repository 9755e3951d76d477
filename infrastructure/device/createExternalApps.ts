import { Linking, Share } from "react-native";
import type { ExternalApps } from "@/domain/ports/ExternalApps";

export function createExternalApps(): ExternalApps {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
