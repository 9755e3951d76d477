import type { ComponentType } from "react";
import { Column, Columns } from "@/dev/panel/controls/columns";
import type { ModuleProps } from "@/dev/panel/module-card";
import { CapturedFrameSection } from "@/dev/panel/sections/captured-frame-section";
import { CarSection } from "@/dev/panel/sections/car-section";
import { CommandLogSection } from "@/dev/panel/sections/command-log-section";
import { ExternalAppSection } from "@/dev/panel/sections/external-app-section";
import { FaultSection } from "@/dev/panel/sections/fault-section";
import { LinkSection } from "@/dev/panel/sections/link-section";
import { LocationSection } from "@/dev/panel/sections/location-section";
import { NotificationSection } from "@/dev/panel/sections/notification-section";
import {
  PermissionSection,
  PromptSection,
} from "@/dev/panel/sections/permission-sections";
import { SensorSection } from "@/dev/panel/sections/sensor-section";
import { SystemSection } from "@/dev/panel/sections/system-section";

export const PAGE_NAMES = ["Car", "Security", "Phone", "Log"] as const;
export type PageName = (typeof PAGE_NAMES)[number];

type Sections = ComponentType<ModuleProps>[];

const PAGES: Record<PageName, { left: Sections; right: Sections }> = {
  Car: { left: [LinkSection, SensorSection], right: [CarSection] },
  Security: { left: [FaultSection], right: [CapturedFrameSection] },
  Phone: {
    left: [SystemSection, LocationSection],
    right: [PermissionSection, PromptSection],
  },
  Log: {
    left: [CommandLogSection],
    right: [NotificationSection, ExternalAppSection],
  },
};

export function PanelPage({ name, module }: ModuleProps & { name: PageName }) {
  const renderSections = (sections: Sections) =>
    sections.map((Section) => <Section key={Section.name} module={module} />);

  return (
    <Columns key={module.id}>
      <Column>{renderSections(PAGES[name].left)}</Column>
      <Column>{renderSections(PAGES[name].right)}</Column>
    </Columns>
  );
}
