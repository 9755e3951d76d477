export const PERMISSION_STEPS = [
  "bluetooth",
  "location",
  "backgroundLocation",
  "notifications",
] as const;

export type PermissionStep = (typeof PERMISSION_STEPS)[number];
export type OnboardingStep = "welcome" | PermissionStep;

const ONBOARDING_STEPS = ["welcome", ...PERMISSION_STEPS] as const;

/** Returns null past either end. The OS grants background location only on top of location. */
export function findAdjacentStep(
  step: OnboardingStep,
  direction: "next" | "previous",
  isLocationGranted: boolean,
): OnboardingStep | null {
  const offset = direction === "next" ? 1 : -1;
  const adjacentStep =
    ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + offset];
  if (adjacentStep === "backgroundLocation" && !isLocationGranted)
    return findAdjacentStep(adjacentStep, direction, isLocationGranted);
  return adjacentStep ?? null;
}
