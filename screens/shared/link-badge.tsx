import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/composition/ServicesProvider";
import { MINUTE_MS } from "@/core/durations";
import { StatusBadge, type Tone } from "@/design-system";
import type { LinkStatus } from "@/domain/connection/ConnectionState";
import { formatAge } from "@/i18n/formatAge";
import { useActiveVehicle } from "@/screens/hooks/useActiveVehicle";
import { useCurrentTime } from "@/screens/hooks/useCurrentTime";
import { useIsKeyMissing } from "@/screens/hooks/useIsKeyMissing";

const LINK_TONES: Record<LinkStatus, Tone> = {
  connected: "success",
  connecting: "warning",
  outOfRange: "neutral",
};

/** The active car's link status. */
export function LinkBadge({
  showsLastSeen = false,
}: {
  showsLastSeen?: boolean;
}) {
  const { t } = useTranslation();
  const { keyRef, lastSeenAt } = useActiveVehicle();
  const status = useStore(
    useServices().connection.store,
    (state) => state.status,
  );
  const isKeyMissing = useIsKeyMissing(keyRef);
  const hasAge =
    showsLastSeen && status === "outOfRange" && lastSeenAt !== null;
  const now = useCurrentTime(hasAge ? MINUTE_MS : null);

  if (isKeyMissing)
    return <StatusBadge label={t("vehicle.link.unpaired")} tone="warning" />;
  return (
    <StatusBadge
      label={t(`vehicle.link.${status}`)}
      tone={LINK_TONES[status]}
      detail={hasAge ? formatAge(t, now - lastSeenAt) : undefined}
    />
  );
}
