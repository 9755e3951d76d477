import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { type StoreApi, useStore } from "zustand";
import type { Services } from "@/composition/createServices";
import { ServicesProvider } from "@/composition/ServicesProvider";
import { EmptyState, Fonts, Screen } from "@/design-system";
import type { LaunchState } from "@/dev/launch/launchPreview";
import { PreviewLayout } from "@/dev/preview/preview-layout";
import { SimulatorContext } from "@/dev/preview/SimulatorContext";

interface PreviewProps {
  launchStore: StoreApi<LaunchState>;
  renderApp: (services: Services) => ReactNode;
}

export function Preview({ launchStore, renderApp }: PreviewProps) {
  const launch = useStore(launchStore);
  const [areFontsLoaded, fontError] = useFonts(Fonts);

  if (!areFontsLoaded && fontError === null) return null;
  if (launch.status === "openElsewhere") {
    return (
      <Screen>
        <EmptyState
          icon="tab"
          title="Fobless is open in another tab"
          body="Close that tab and the app will start here."
        />
      </Screen>
    );
  }
  if (launch.status !== "running") return null;
  return (
    <SimulatorContext value={launch.simulator}>
      <ServicesProvider services={launch.services}>
        <PreviewLayout>{renderApp(launch.services)}</PreviewLayout>
      </ServicesProvider>
    </SimulatorContext>
  );
}
