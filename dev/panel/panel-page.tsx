import type { ModuleProps } from "@/dev/panel/ModuleProps";
import { CapturedFrameSection } from "@/dev/panel/sections/captured-frame-section";
import { CarSection } from "@/dev/panel/sections/car-section";
import { FaultSection } from "@/dev/panel/sections/fault-section";
import { LinkSection } from "@/dev/panel/sections/link-section";
import { LocationSection } from "@/dev/panel/sections/location-section";
import {
  PermissionSection,
  PromptSection,
} from "@/dev/panel/sections/permission-sections";
import { SensorSection } from "@/dev/panel/sections/sensor-section";
import { SystemSection } from "@/dev/panel/sections/system-section";

export const PAGE_NAMES = ["Link", "Car", "Security", "Phone"] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export function PanelPage({ name, module }: ModuleProps & { name: PageName }) {
  switch (name) {
    case "Link":
      return <LinkSection module={module} />;
    case "Car":
      return (
        <>
          <CarSection module={module} />
          <SensorSection module={module} />
        </>
      );
    case "Security":
      return (
        <>
          <FaultSection module={module} />
          <CapturedFrameSection module={module} />
        </>
      );
    case "Phone":
      return (
        <>
          <SystemSection />
          <LocationSection />
          <PermissionSection />
          <PromptSection />
        </>
      );
  }
}
