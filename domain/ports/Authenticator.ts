export type AuthenticationPurpose = "startEngine" | "disableConfirmation";

/** `unavailable`: the phone has no passcode or biometrics. */
export type AuthenticationResult =
  "confirmed" | "cancelled" | "failed" | "unavailable";

/** Face, fingerprint or passcode. Neither method rejects. */
export interface Authenticator {
  isAvailable(): Promise<boolean>;
  authenticateOwner(
    purpose: AuthenticationPurpose,
  ): Promise<AuthenticationResult>;
}
