import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import {
  type IconName,
  Radius,
  Sizes,
  type Tone,
  Tones,
} from "@/design-system/tokens";

interface IconTileProps {
  icon: IconName | ReactElement;
  tone?: Tone;
}

export function IconTile({ icon, tone = "neutral" }: IconTileProps) {
  const color = tone === "neutral" ? "text" : Tones[tone].color;

  return (
    <View style={[styles.tile, { backgroundColor: Tones[tone].tint }]}>
      {typeof icon === "string" ? <Icon name={icon} color={color} /> : icon}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: Sizes.iconTile,
    height: Sizes.iconTile,
    borderRadius: Radius.iconTile,
    alignItems: "center",
    justifyContent: "center",
  },
});
