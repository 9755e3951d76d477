import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import { DEFAULT_CLIMATE_SETTING } from "@/domain/commands/ClimateSetting";
import type { CommandName, CommandResult } from "@/domain/commands/Command";
import type { Vehicle } from "@/domain/vehicles/Vehicle";
import { CommandTrace } from "@/test/faults/CommandTrace";
import { FrameFaultInjector } from "@/test/faults/FrameFaultInjector";
import type { FaultAction } from "@/test/faults/faultSequenceArbitrary";
import { recreateApp, type TestApp } from "@/test/launchApp";
import { decryptRequest } from "@/test/linkTraffic";

const PROXIMITY_COMMANDS: readonly CommandName[] = ["lock", "unlock"];

/** Applies actions to an app with two cars, across restarts, and traces its commands. */
export class FaultScenario {
  readonly modules: SimulatedModule[];
  readonly trace: CommandTrace;
  private readonly frameFaults = new FrameFaultInjector();

  constructor(public app: TestApp) {
    this.modules = [app.simulatedModule, app.secondModule];
    this.trace = new CommandTrace(app.clock);
    this.traceProximityRequests();
    app.link.setInterceptor((packet) => {
      if (packet.direction === "toModule")
        this.traceFrame(packet.moduleId, packet.value);
      return this.frameFaults.interceptPacket(packet);
    });
  }

  /** Does not wait for a command or a switch, so that the next action can interrupt it. */
  async applyAction(action: FaultAction): Promise<void> {
    const { clock, link, phone, services } = this.app;
    const { id, moduleId } = this.getVehicle({ isActive: true });
    switch (action.type) {
      case "command":
        return void this.sendCommand(action.command);
      case "carSwitch":
        return void services.garage.switchVehicle(
          this.getVehicle({ isActive: false }).id,
        );
      case "appRestart":
        return this.restartProcess();
      case "frameFault":
        return this.frameFaults.addFault(action);
      case "linkDrop":
        return this.getModule(moduleId).gattServer.endConnection();
      case "powerLoss":
        return this.getModule(moduleId).cyclePower();
      case "bluetooth":
        return link.setBluetoothState(action.isOn ? "on" : "off");
      case "inRange":
        return link.setInRange(moduleId, action.isOn);
      case "signal":
        return link.setRssi(moduleId, action.rssi);
      case "foreground":
        return phone.store.setState({ isForeground: action.isOn });
      case "proximity":
        return services.vehicles.updateVehicle(id, {
          proximityEnabled: action.isOn,
        });
      case "clockChange":
        return clock.setWallTime(clock.getWallTimeMs() + action.offsetMs);
    }
  }

  async sendCommand(command: CommandName): Promise<CommandResult> {
    const { commands } = this.app.services;
    const request = this.trace.openRequest(
      this.getVehicle({ isActive: true }).moduleId,
      command,
    );
    const result = await (command === "climate"
      ? commands.sendClimate(DEFAULT_CLIMATE_SETTING)
      : commands.sendCommand(command));
    this.trace.closeRequest(request);
    return result;
  }

  stopFaults(): void {
    const { link } = this.app;
    this.frameFaults.clearFaults();
    link.setBluetoothState("on");
    for (const { id } of this.modules) link.setInRange(id, true);
  }

  private restartProcess(): Promise<void> {
    this.app = recreateApp(this.app);
    for (const request of this.trace.requests) this.trace.closeRequest(request);
    this.traceProximityRequests();
    return this.app.services.startup.startApp();
  }

  /** Proximity mode can request only a lock or an unlock, and only while it is on. */
  private traceProximityRequests(): void {
    const { commands, vehicles } = this.app.services;
    commands.events.on("commandStarted", ({ command, source, vehicleId }) => {
      const { moduleId, proximityEnabled } = vehicles.requireVehicle(vehicleId);
      const isAllowed =
        proximityEnabled && PROXIMITY_COMMANDS.includes(command);
      if (source !== "proximity" || !isAllowed) return;
      const request = this.trace.openRequest(moduleId, command);
      const unsubscribe = commands.store.subscribe(() => {
        unsubscribe();
        this.trace.closeRequest(request);
      });
    });
  }

  private traceFrame(moduleId: string, frame: Uint8Array): void {
    const message = decryptRequest(
      this.app.crypto,
      this.getModule(moduleId),
      frame,
    );
    if (!message) throw new Error(`invalid frame written to ${moduleId}`);
    this.trace.recordFrame({ moduleId, cmd: message.cmd, seq: message.seq });
  }

  private getVehicle({ isActive }: Pick<Vehicle, "isActive">): Vehicle {
    const vehicles = this.app.services.vehicles.getVehicles();
    const vehicle = vehicles.find((saved) => saved.isActive === isActive);
    if (!vehicle) throw new Error(`no vehicle with isActive ${isActive}`);
    return vehicle;
  }

  private getModule(moduleId: string): SimulatedModule {
    const { secondModule, simulatedModule } = this.app;
    return moduleId === simulatedModule.id ? simulatedModule : secondModule;
  }
}
