import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CarImage } from "@/components/car/car-image";
import { formatVehicleDetails } from "@/components/garage/vehicle-card-view";
import {
  Colors,
  DISABLED_OPACITY,
  MaxFontScales,
  Radius,
  ScalePressable,
  Sizes,
  Spacing,
  Spinner,
  Text,
  TextButton,
} from "@/design-system";
import type { Vehicle } from "@/domain/vehicles/Vehicle";

interface VehicleCardProps {
  vehicle: Vehicle;
  /** The link badge and the last-seen time. */
  status: ReactNode;
  isKeyMissing: boolean;
  /** True while the app switches to this car. */
  isPending: boolean;
  onPress: () => void;
  onPairAgain: () => void;
  /** Called on a long press and by the screen-reader action. */
  onDelete: () => void;
}

export function VehicleCard({
  vehicle,
  status,
  isKeyMissing,
  isPending,
  onPress,
  onPairAgain,
  onDelete,
}: VehicleCardProps) {
  const { t } = useTranslation();

  return (
    <View>
      <ScalePressable
        aria-selected={vehicle.isActive}
        aria-busy={isPending}
        accessibilityActions={[
          { name: "delete", label: t("garage.delete.action") },
        ]}
        onAccessibilityAction={onDelete}
        onPress={onPress}
        onLongPress={onDelete}
        style={[styles.card, isKeyMissing && styles.cardWithAction]}
      >
        {vehicle.isActive && (
          <View style={[StyleSheet.absoluteFill, styles.activeOutline]} />
        )}
        <View style={[styles.image, isKeyMissing && styles.dimmed]}>
          <CarImage
            paint={vehicle.paint}
            angle="side"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Text variant="heading" numberOfLines={2}>
          {vehicle.name}
        </Text>
        <View style={styles.summary}>
          <Text variant="caption" maxFontSizeMultiplier={MaxFontScales.compact}>
            {formatVehicleDetails(t, vehicle)}
          </Text>
          {isPending ? <Spinner /> : status}
        </View>
      </ScalePressable>
      {/* Not inside the card: screen readers skip nested controls. */}
      {isKeyMissing && (
        <View style={styles.action}>
          <TextButton
            label={t("vehicle.pairAgain")}
            accessibilityLabel={t("garage.pairAgainLabel", {
              name: vehicle.name,
            })}
            onPress={onPairAgain}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: Spacing.xs,
    paddingHorizontal: Spacing.gutter,
    paddingVertical: Spacing.l,
    borderRadius: Radius.card,
    backgroundColor: Colors.card,
    overflow: "hidden",
  },
  cardWithAction: { paddingBottom: Sizes.touchTarget },
  activeOutline: {
    borderWidth: 1.5,
    borderColor: Colors.outlineStrong,
    borderRadius: Radius.card,
  },
  image: {
    position: "absolute",
    right: "-9%",
    bottom: Spacing.xs,
    width: "75%",
    height: 150,
    pointerEvents: "none",
  },
  dimmed: { opacity: DISABLED_OPACITY },
  summary: {
    width: "42%",
    minHeight: 112,
    justifyContent: "space-between",
    gap: Spacing.s,
  },
  action: { position: "absolute", left: Spacing.gutter, bottom: Spacing.xs },
});
