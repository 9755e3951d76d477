import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  getScanProblemView,
  type ScanFix,
  type ScanProblem,
} from "@/components/pairing/scan-problem-view";
import { useServices } from "@/composition/ServicesProvider";
import { Button, EmptyState, Screen, useAnnouncement } from "@/design-system";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useFixLocation } from "@/screens/hooks/useFixLocation";

interface ScanProblemPageProps {
  problem: ScanProblem;
  header: ReactNode;
}

export function ScanProblemPage({ problem, header }: ScanProblemPageProps) {
  const { t } = useTranslation();
  const { permissions, scanner } = useServices();
  const fixLocation = useFixLocation();
  const awaitSettings = useErrorToast("settingsFailed");
  const { message, action } = getScanProblemView(t, problem);
  useAnnouncement(message.title, message.body);
  const fixes: Record<ScanFix, () => void> = {
    retry: () => scanner.startScan(),
    bluetooth: () => awaitSettings(permissions.fixBluetooth()),
    location: fixLocation,
  };

  return (
    <Screen
      scroll
      header={header}
      footer={
        action && (
          <Button
            label={action.label}
            icon={action.icon}
            onPress={fixes[action.fix]}
          />
        )
      }
    >
      <EmptyState {...message} />
    </Screen>
  );
}
