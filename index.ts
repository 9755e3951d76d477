// First, because the imports below evaluate @noble/curves.
import "@/infrastructure/crypto/installCryptoGlobals";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/app/app";
import { DeviceProviders } from "@/app/device-providers";
import { createNativeAdapters } from "@/composition/createNativeAdapters";
import { createServices } from "@/composition/createServices";
import { createTranslator } from "@/i18n/createTranslator";
import { readAppConfig } from "@/infrastructure/device/readAppConfig";
import { GoogleMap } from "@/infrastructure/maps/google-map";

// At module scope, because a headless launch on Android evaluates this file and renders nothing.
const translator = createTranslator();
const services = createServices(
  createNativeAdapters(translator.t),
  translator.t,
);
void services.startup.startApp();

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() =>
  createElement(
    DeviceProviders,
    null,
    createElement(App, {
      services,
      translator,
      carMap: readAppConfig().hasMapsKey ? GoogleMap : null,
      onReady: SplashScreen.hide,
    }),
  ),
);
