import type { TFunction } from "i18next";
import type { IconName } from "@/design-system/tokens";
import type { Advertisement } from "@/domain/ports/ModuleLink";

interface ModuleRowView {
  moduleName: string;
  title: string;
  subtitle: string;
  icon: IconName;
  barCount: number;
}

function classifyRssi(rssi: number) {
  if (rssi >= -60) return { distance: "veryClose", barCount: 4 } as const;
  if (rssi >= -72) return { distance: "close", barCount: 3 } as const;
  if (rssi >= -85) return { distance: "further", barCount: 2 } as const;
  return { distance: "far", barCount: 1 } as const;
}

/** `vehicleName` is the name of the saved car that the module belongs to, if any. */
export function getModuleRowView(
  t: TFunction,
  { name, rssi }: Advertisement,
  vehicleName?: string,
): ModuleRowView {
  const { distance: distanceKey, barCount } = classifyRssi(rssi);
  const distance = t(`pairing.scan.distances.${distanceKey}`);
  const moduleName = name || t("pairing.scan.unnamedModule");
  if (vehicleName === undefined)
    return {
      moduleName,
      barCount,
      title: moduleName,
      subtitle: distance,
      icon: "chip",
    };
  return {
    moduleName,
    barCount,
    title: vehicleName,
    subtitle: t("pairing.scan.savedModule", { moduleName, distance }),
    icon: "car",
  };
}
