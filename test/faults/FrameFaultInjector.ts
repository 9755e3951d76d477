import type { Interceptor, Packet } from "@/dev/link/Interceptor";
import { corruptValue } from "@/dev/module/corruptValue";
import { isFrame } from "@/domain/protocol/frames";
import type { FrameFault } from "@/test/faults/faultSequenceArbitrary";

/** Applies the latest fault of each direction to its next `frameCount` frames. */
export class FrameFaultInjector {
  private readonly faults = new Map<Packet["direction"], FrameFault>();

  addFault(fault: FrameFault): void {
    this.faults.set(fault.direction, { ...fault });
  }

  clearFaults(): void {
    this.faults.clear();
  }

  interceptPacket({ direction, value }: Packet): ReturnType<Interceptor> {
    const fault = this.faults.get(direction);
    if (!fault || fault.frameCount === 0 || !isFrame(value)) return [{ value }];
    fault.frameCount -= 1;
    const lateDelivery = { value, delayMs: fault.delayMs };
    switch (fault.effect) {
      case "lose":
        return [];
      case "delay":
        return [lateDelivery];
      case "duplicate":
        return [{ value }, lateDelivery];
      case "corrupt":
        return [{ value: corruptValue(value) }];
    }
  }
}
