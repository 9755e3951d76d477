import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { Icon, Row, RowGroup, SectionLabel, TextButton } from "@/design-system";
import { type KeyProblem, runKeyCheck } from "@/domain/proximity/runKeyCheck";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { useIsKeyMissing } from "@/screens/hooks/useIsKeyMissing";
import { useKeyProblemFixes } from "@/screens/hooks/useKeyProblemFixes";
import { useSetting } from "@/screens/hooks/useSetting";

export function KeyCheckSection({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { bluetooth, permissions } = useServices();
  const permissionState = useStore(permissions.store);
  const { bluetoothState } = useStore(bluetooth.store);
  const [notificationsEnabled] = useSetting("notificationsEnabled");
  const isKeyMissing = useIsKeyMissing(vehicle.keyRef);
  const fixes = useKeyProblemFixes(vehicle.id);
  const { hasBluetoothAndLocation, problems } = runKeyCheck({
    ...permissionState,
    bluetoothState,
    isKeyMissing,
    notificationsEnabled,
  });

  return (
    <>
      <SectionLabel>{t("proximity.keyCheck.title")}</SectionLabel>
      <RowGroup>
        {hasBluetoothAndLocation && (
          <Row
            leading={<Icon name="check-circle" size={24} color="success" />}
            title={t("proximity.keyCheck.accessAllowed")}
          />
        )}
        {problems.map((problem) => (
          <ProblemRow key={problem} problem={problem} onFix={fixes[problem]} />
        ))}
      </RowGroup>
    </>
  );
}

function ProblemRow({
  problem,
  onFix,
}: {
  problem: KeyProblem;
  onFix: (() => void) | null;
}) {
  const { t } = useTranslation();
  const title = t(`proximity.problems.${problem}.title`);

  return (
    <Row
      leading={<Icon name="alert-circle" size={24} color="warning" />}
      title={title}
      subtitle={t(`proximity.problems.${problem}.body`)}
      trailing={
        onFix && (
          <TextButton
            label={t("common.fix")}
            accessibilityLabel={t("proximity.keyCheck.fixLabel", {
              problem: title,
            })}
            onPress={onFix}
          />
        )
      }
    />
  );
}
