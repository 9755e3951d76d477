import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { RowGroup, SectionLabel, SwitchRow, useToast } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useSetting } from "@/screens/hooks/useSetting";

export function PrivacySection() {
  const { t } = useTranslation();
  const { startConfirmation } = useServices();
  const { showToast } = useToast();
  const awaitSave = useErrorToast("saveFailed");
  const [confirmEngineStart] = useSetting("confirmEngineStart");
  const [shareDiagnostics, saveShareDiagnostics] =
    useSetting("shareDiagnostics");

  async function setConfirmationEnabled(isEnabled: boolean) {
    const result = await startConfirmation.setConfirmationEnabled(isEnabled);
    if (result === "confirmed") return;
    showToast({
      title: t(`appSettings.confirmStart.refusals.${result}.title`),
      body: t(`appSettings.confirmStart.refusals.${result}.body`),
      icon: "fingerprint",
      tone: "warning",
    });
  }

  return (
    <>
      <SectionLabel>{t("appSettings.privacy")}</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="fingerprint"
          title={t("appSettings.confirmStart.title")}
          subtitle={t("appSettings.confirmStart.subtitle")}
          value={confirmEngineStart}
          onChange={(isEnabled) => awaitSave(setConfirmationEnabled(isEnabled))}
        />
        <SwitchRow
          icon="bug"
          title={t("appSettings.diagnostics.title")}
          subtitle={t("appSettings.diagnostics.subtitle")}
          value={shareDiagnostics}
          onChange={saveShareDiagnostics}
        />
      </RowGroup>
    </>
  );
}
