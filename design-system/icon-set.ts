import createIconSet from "@expo/vector-icons/createIconSet";
import iconFont from "@mdi/font/fonts/materialdesignicons-webfont.ttf";
import { ICON_GLYPHS } from "@/design-system/iconGlyphs";

export const IconSet = createIconSet(
  ICON_GLYPHS,
  "material-community",
  iconFont,
);
