import type { SimulatedModule } from "@/dev/module/SimulatedModule";

/** The props of a panel part that shows or controls one module. */
export interface ModuleProps {
  module: SimulatedModule;
}
