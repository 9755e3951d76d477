import { useTranslation } from "react-i18next";
import { AirflowCard } from "@/components/climate/airflow-card";
import { CabinFigure } from "@/components/climate/cabin-figure";
import { StartEngineSheet } from "@/components/climate/start-engine-sheet";
import { TargetCard } from "@/components/climate/target-card";
import { useServices } from "@/composition/ServicesProvider";
import { Button, Screen } from "@/design-system";
import { formatDegrees } from "@/domain/settings/temperature";
import { EngineBadge } from "@/screens/climate/engine-badge";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useClimateForm } from "@/screens/hooks/useClimateForm";
import { useIsConnected } from "@/screens/hooks/useIsConnected";
import { useIsScreenVisible } from "@/screens/hooks/useIsScreenVisible";
import { useTemperatureUnit } from "@/screens/hooks/useTemperatureUnit";
import { useVehicleState } from "@/screens/hooks/useVehicleState";
import { BackHeader } from "@/screens/shared/back-header";
import { LinkBadge } from "@/screens/shared/link-badge";

export function ClimateScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { id, paint, fuelType } = useActiveVehicle();
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const isVisible = useIsScreenVisible();
  const isLocked = useVehicleState((state) => state?.locked ?? false);
  const temperature = useVehicleState((state) =>
    state ? formatDegrees(state.interiorTempC, unit) : t("common.unknownValue"),
  );
  const form = useClimateForm(id);
  const { targetTempC, fanLevel, acOn } = form.setting;

  return (
    <Screen
      scroll
      header={
        <BackHeader
          title={t("climate.title")}
          trailing={isConnected ? <EngineBadge /> : <LinkBadge />}
        />
      }
      footer={
        <Button
          label={t(`climate.send.${form.sendStatus}`)}
          status={form.sendStatus}
          disabled={!isConnected}
          onPress={form.submitSetting}
        />
      }
    >
      <CabinFigure
        paint={paint}
        temperature={temperature}
        isLocked={isLocked}
        isDimmed={!isConnected}
        isVisible={isVisible}
      />
      <TargetCard
        targetTempC={targetTempC}
        unit={unit}
        onChange={(tempC) => form.changeSetting({ targetTempC: tempC })}
      />
      <AirflowCard
        fanLevel={fanLevel}
        acOn={acOn}
        onChange={form.changeSetting}
      />
      <StartEngineSheet
        visible={form.isStartOffered}
        fuelType={fuelType}
        status={form.startStatus}
        onHoldStart={() => haptics.playHaptic("selection")}
        onHoldComplete={form.startEngine}
        onClose={form.declineStart}
      />
    </Screen>
  );
}
