import { StyleSheet, View } from "react-native";
import {
  Colors,
  Icon,
  MaxFontScales,
  Radius,
  Spacing,
  Text,
} from "@/design-system";

interface RoofStatusProps {
  lockState: keyof typeof PADLOCKS;
  temperature: string;
  isCompact: boolean;
}

const PADLOCKS = {
  locked: { name: "lock", color: "text" },
  unlocked: { name: "lock-open-variant", color: "warning" },
  setToLock: { name: "lock-clock", color: "text" },
} as const;

/** The padlock and the interior temperature, drawn on the car's roof. */
export function RoofStatus({
  lockState,
  temperature,
  isCompact,
}: RoofStatusProps) {
  const size = isCompact ? 30 : 42;

  return (
    <View
      aria-hidden
      style={[styles.status, { gap: isCompact ? Spacing.xs : Spacing.section }]}
    >
      <View style={[styles.padlock, { width: size, height: size }]}>
        <Icon {...PADLOCKS[lockState]} size={size / 2 + 1} />
      </View>
      <Text
        variant={isCompact ? "captionBold" : "button"}
        maxFontSizeMultiplier={MaxFontScales.none}
      >
        {temperature}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "center", pointerEvents: "none" },
  padlock: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.round,
    borderWidth: 1,
    borderColor: Colors.outline,
    backgroundColor: Colors.background,
  },
});
