import type * as Location from "expo-location";
import type * as TaskManager from "expo-task-manager";
import type { DeadlineClock } from "@/infrastructure/time/DeadlineClock";

export interface LocationDependencies {
  location: typeof Location;
  taskManager: Pick<typeof TaskManager, "defineTask">;
  clock: DeadlineClock;
}
