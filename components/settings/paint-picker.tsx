import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Colors,
  Radius,
  ScalePressable,
  Spacing,
  SwatchColors,
} from "@/design-system";
import { PAINTS, type Paint } from "@/domain/vehicles/Vehicle";

interface PaintPickerProps {
  value: Paint;
  onChange: (paint: Paint) => void;
}

const SWATCH_SIZE = 36;
const RING_WIDTH = 2;
const RING_GAP = 3;

export function PaintPicker({ value, onChange }: PaintPickerProps) {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t("vehicleSettings.paint")}
      style={styles.picker}
    >
      {PAINTS.map((paint) => (
        <ScalePressable
          key={paint}
          role="radio"
          aria-label={t(`vehicleSettings.paints.${paint}`)}
          aria-checked={paint === value}
          onPress={() => onChange(paint)}
          style={[styles.ring, paint === value && styles.selectedRing]}
        >
          <View
            style={[styles.swatch, { backgroundColor: SwatchColors[paint] }]}
          />
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingVertical: Spacing.m,
    // Aligns the outer swatches, not their rings, with the text of the rows above.
    paddingHorizontal: Spacing.l - RING_GAP - RING_WIDTH,
  },
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: Colors.transparent,
    borderRadius: Radius.round,
  },
  selectedRing: { borderColor: Colors.text },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: Radius.round,
  },
});
