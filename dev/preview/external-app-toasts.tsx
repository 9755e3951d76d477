import { useEffect } from "react";
import { useToast } from "@/design-system";
import { EXTERNAL_APP_VIEWS } from "@/dev/preview/external-app-view";
import { useSimulator } from "@/dev/preview/SimulatorContext";

/** Shows a toast whenever a phone would switch to another app. */
export function ExternalAppToasts() {
  const { phone } = useSimulator();
  const { showToast } = useToast();

  useEffect(
    () =>
      phone.store.subscribe((state, previousState) => {
        for (const { title, icon, listRequests } of EXTERNAL_APP_VIEWS) {
          const newRequests = listRequests(state).slice(
            listRequests(previousState).length,
          );
          for (const body of newRequests)
            showToast({ title, body, icon, tone: "accent" });
        }
      }),
    [phone, showToast],
  );

  return null;
}
