import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import type { FontSource } from "expo-font";
import { IconSet } from "@/design-system/icon-set";
import { FontFamilies } from "@/design-system/tokens";

/** The argument of expo-font's `useFonts`. */
export const Fonts: Record<string, FontSource> = {
  [FontFamilies.regular]: Archivo_400Regular,
  [FontFamilies.bold]: Archivo_700Bold,
  [FontFamilies.extraBold]: Archivo_800ExtraBold,
  [FontFamilies.mono]: SpaceMono_400Regular,
  [FontFamilies.monoBold]: SpaceMono_700Bold,
  ...IconSet.font,
};
