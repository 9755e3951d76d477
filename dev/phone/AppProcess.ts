import type { Unsubscribe } from "@/core/Unsubscribe";

/** Tracks the app's subscriptions to the OS, which all end when its process does. */
export class AppProcess {
  private readonly subscriptions = new Set<Unsubscribe>();

  /** Returns an idempotent form of `unsubscribe`. */
  trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    this.subscriptions.add(unsubscribe);
    return () => {
      if (this.subscriptions.delete(unsubscribe)) unsubscribe();
    };
  }

  countSubscriptions(): number {
    return this.subscriptions.size;
  }

  removeSubscriptions(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions.clear();
  }
}
