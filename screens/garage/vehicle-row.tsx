import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SwipeToDelete } from "@/components/garage/swipe-to-delete";
import { VehicleCard } from "@/components/garage/vehicle-card";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { VehicleLinkStatus } from "@/screens/garage/vehicle-link-status";
import { useIsKeyMissing } from "@/screens/hooks/useIsKeyMissing";

interface VehicleRowProps {
  vehicle: Vehicle;
  isPending: boolean;
  isSwiped: boolean;
  onSwipeStart: () => void;
  onClose: () => void;
  onSelect: () => void;
  onDelete: () => void;
}

export function VehicleRow({
  vehicle,
  isPending,
  onSelect,
  ...swipeProps
}: VehicleRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyMissing = useIsKeyMissing(vehicle.keyRef);

  // The card follows the pointer, so a mouse drag is released on it and also reports a press.
  function runUnlessSwiped(action: () => void): void {
    if (!swipeProps.isSwiped) action();
  }

  function openScan(): void {
    navigation.navigate("Scan", { vehicleId: vehicle.id });
  }

  return (
    <SwipeToDelete
      {...swipeProps}
      deleteLabel={t("garage.delete.label", { name: vehicle.name })}
    >
      <VehicleCard
        vehicle={vehicle}
        status={<VehicleLinkStatus vehicle={vehicle} />}
        isKeyMissing={isKeyMissing}
        isPending={isPending}
        onPress={() => runUnlessSwiped(onSelect)}
        onPairAgain={() => runUnlessSwiped(openScan)}
        onDelete={swipeProps.onDelete}
      />
    </SwipeToDelete>
  );
}
