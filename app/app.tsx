import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { i18n } from "i18next";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { RootNavigator } from "@/app/root-navigator";
import {
  type CarMapComponent,
  CarMapContext,
} from "@/components/locate/car-map";
import type { Services } from "@/composition/createServices";
import { ServicesProvider } from "@/composition/ServicesProvider";
import { Fonts, OverlayProvider } from "@/design-system";
import { DatabaseErrorScreen } from "@/screens/database-error-screen";
import { RenderErrorScreen } from "@/screens/render-error-screen";

interface AppProps {
  services: Services;
  translator: i18n;
  carMap: CarMapComponent;
  /** Called when the first screen has rendered. */
  onReady?: () => void;
}

/** Requires a `DeviceProviders` ancestor. */
export function App({ services, translator, carMap, onReady }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(Fonts);
  const startupStatus = useStore(
    services.startup.store,
    ({ status }) => status,
  );
  const settingsStatus = useStore(
    services.settings.store,
    ({ loadStatus }) => loadStatus,
  );
  const isReady =
    (areFontsLoaded || fontError !== null) &&
    startupStatus !== "loading" &&
    settingsStatus !== "loading";

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={translator}>
        <CarMapContext value={carMap}>
          <StatusBar style="light" />
          <ErrorBoundary
            onError={(error) => services.crashReporter.reportError(error)}
            fallbackRender={({ resetErrorBoundary }) => (
              <RenderErrorScreen onRetry={resetErrorBoundary} />
            )}
          >
            <OverlayProvider>
              {startupStatus === "failed" ? (
                <DatabaseErrorScreen />
              ) : (
                <RootNavigator />
              )}
            </OverlayProvider>
          </ErrorBoundary>
        </CarMapContext>
      </I18nextProvider>
    </ServicesProvider>
  );
}
