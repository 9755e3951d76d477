import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { DeviceProviders } from "@/app/device-providers";
import { launchPreview } from "@/dev/launch/launchPreview";
import { SchematicMap } from "@/dev/map/schematic-map";
import { Preview } from "@/dev/preview/preview";
import { createTranslator } from "@/i18n/createTranslator";

const translator = createTranslator();
const launchStore = launchPreview(translator.t);

registerRootComponent(() => (
  <DeviceProviders>
    <Preview
      launchStore={launchStore}
      renderApp={(services) => (
        <App
          services={services}
          translator={translator}
          carMap={SchematicMap}
        />
      )}
    />
  </DeviceProviders>
));
