import type { CommandResult } from "@/domain/commands/Command";
import type { CommandDispatcher } from "@/domain/commands/CommandDispatcher";
import type { LinkStatus } from "@/domain/connection/ConnectionState";
import { SETTLE_MS, type TestApp } from "@/test/launchApp";
import { runUntilSettled } from "@/test/runUntilSettled";

/** Advances the clock until the command has a result. */
export function runCommand(
  { clock, services }: TestApp,
  ...parameters: Parameters<CommandDispatcher["sendCommand"]>
): Promise<CommandResult> {
  return runUntilSettled(clock, services.commands.sendCommand(...parameters));
}

/** Ends the connection from the module's side, and gives the app time to reconnect. */
export function interruptLink({
  clock,
  simulatedModule,
}: TestApp): Promise<void> {
  simulatedModule.gattServer.endConnection();
  return clock.advanceTime(SETTLE_MS);
}

export function getLinkStatus({ services }: TestApp): LinkStatus {
  return services.connection.store.getState().status;
}

/** Returns a live list of the changes of the link badge. */
export function recordLinkStatuses({ services }: TestApp): LinkStatus[] {
  const statuses: LinkStatus[] = [];
  services.connection.store.subscribe(({ status }, previous) => {
    if (status !== previous.status) statuses.push(status);
  });
  return statuses;
}
