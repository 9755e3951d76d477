import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  useToast,
} from "@/design-system";

type RecoveryStatus = "idle" | "retrying" | "confirmingReset" | "resetting";

export function DatabaseErrorScreen() {
  const { t } = useTranslation();
  const { startup } = useServices();
  const { showToast } = useToast();
  const [status, setStatus] = useState<RecoveryStatus>("idle");

  function finishAttempt(failure: "retryFailed" | "resetFailed") {
    setStatus("idle");
    if (startup.store.getState().status !== "failed") return;
    showToast({
      title: t(`recovery.database.${failure}.title`),
      body: t(`recovery.database.${failure}.body`),
      icon: "alert-circle",
      tone: "danger",
    });
  }

  async function retryStartup() {
    setStatus("retrying");
    await startup.startApp();
    finishAttempt("retryFailed");
  }

  async function resetDatabase() {
    setStatus("resetting");
    await startup.resetDatabase();
    finishAttempt("resetFailed");
  }

  return (
    <Screen
      scroll
      footer={
        <>
          <Button
            icon="refresh"
            label={t("common.retry")}
            status={status === "retrying" ? "pending" : "idle"}
            onPress={retryStartup}
          />
          <Button
            variant="ghost"
            label={t("recovery.database.reset.action")}
            disabled={status === "retrying"}
            onPress={() => setStatus("confirmingReset")}
          />
        </>
      }
    >
      <EmptyState
        icon="database-alert"
        tone="warning"
        title={t("recovery.database.title")}
        body={t("recovery.database.body")}
      />
      <ConfirmSheet
        visible={status === "confirmingReset" || status === "resetting"}
        pending={status === "resetting"}
        icon="delete-alert"
        tone="danger"
        title={t("recovery.database.reset.title")}
        body={t("recovery.database.reset.body")}
        confirmLabel={t("recovery.database.reset.confirm")}
        cancelLabel={t("common.cancel")}
        onConfirm={resetDatabase}
        onCancel={() => setStatus("idle")}
      />
    </Screen>
  );
}
