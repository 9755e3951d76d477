import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { ICON_GLYPHS } from "@/design-system/iconGlyphs";

it("gives each icon its MaterialCommunityIcons code point", () => {
  expect(MaterialCommunityIcons.glyphMap).toMatchObject(ICON_GLYPHS);
});
