import type * as LocalAuthentication from "expo-local-authentication";
import type {
  AuthenticationPurpose,
  AuthenticationResult,
  Authenticator,
} from "@/domain/ports/Authenticator";

type AuthenticationLibrary = Pick<
  typeof LocalAuthentication,
  "authenticateAsync" | "getEnrolledLevelAsync" | "SecurityLevel"
>;

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, AuthenticationResult>
> = {
  user_cancel: "cancelled",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  not_enrolled: "unavailable",
  not_available: "unavailable",
  passcode_not_set: "unavailable",
};

export function createAuthenticator(
  authentication: AuthenticationLibrary,
  texts: Record<AuthenticationPurpose | "cancel", string>,
): Authenticator {
  return {
    // `isEnrolledAsync` would exclude a phone that has only a passcode.
    isAvailable: () =>
      authentication.getEnrolledLevelAsync().then(
        (level) => level !== authentication.SecurityLevel.NONE,
        () => false,
      ),

    async authenticateOwner(purpose) {
      try {
        const result = await authentication.authenticateAsync({
          promptMessage: texts[purpose],
          cancelLabel: texts.cancel,
        });
        if (result.success) return "confirmed";
        return RESULTS_BY_ERROR[result.error] ?? "failed";
      } catch {
        return "failed";
      }
    },
  };
}
