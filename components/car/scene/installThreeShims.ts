/** three only prunes per-renderer bookkeeping with it, which unmounting frees anyway. */
class InertFinalizationRegistry {
  readonly [Symbol.toStringTag] = "FinalizationRegistry";

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/** Defines the globals that three needs and React Native lacks. Call it before importing three. */
export function installThreeShims(): void {
  // fiber requires three's CommonJS entry, which calls this on evaluation.
  process.emitWarning ??= () => {};
  // The WebGLRenderer constructor instantiates this without a feature check.
  globalThis.FinalizationRegistry ??= InertFinalizationRegistry;
}
