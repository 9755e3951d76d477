import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/composition/ServicesProvider";
import { useToast } from "@/design-system";

/** Returns a function that awaits an action, shows a toast if it rejects, and resolves with whether it succeeded. */
export function useErrorToast(failure: "saveFailed" | "settingsFailed") {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { showToast } = useToast();

  return useCallback(
    async (action: Promise<unknown>): Promise<boolean> => {
      try {
        await action;
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        showToast({
          title: t(`common.${failure}.title`),
          body: t(`common.${failure}.body`),
          icon: "alert-circle",
          tone: "danger",
        });
        return false;
      }
    },
    [crashReporter, failure, showToast, t],
  );
}
