import type { NotSentReason } from "@/domain/commands/Command";
import type {
  AuthenticationResult,
  Authenticator,
} from "@/domain/ports/Authenticator";
import type { SettingsService } from "@/domain/settings/SettingsService";

const NOT_SENT_REASONS: Record<AuthenticationResult, NotSentReason | null> = {
  confirmed: null,
  cancelled: "cancelled",
  failed: "confirmationFailed",
  unavailable: "confirmationUnavailable",
};

/** The "Confirm engine start" setting: face, finger or passcode before `start`. */
export class StartConfirmation {
  private isPromptOpen = false;

  constructor(
    private readonly authenticator: Authenticator,
    private readonly settings: SettingsService,
  ) {}

  /** Resolves with null if `start` may be sent, and otherwise with the reason why not. */
  async confirmStart(): Promise<NotSentReason | null> {
    if (!(await this.isRequired())) return null;
    if (this.isPromptOpen) return "busy";
    this.isPromptOpen = true;
    const result = await this.authenticator.authenticateOwner("startEngine");
    this.isPromptOpen = false;
    return NOT_SENT_REASONS[result];
  }

  /** Resolves with `confirmed` if the setting was changed. Rejects if it cannot be saved. */
  async setConfirmationEnabled(
    isEnabled: boolean,
  ): Promise<AuthenticationResult> {
    const result = isEnabled
      ? await this.authoriseEnabling()
      : await this.authoriseDisabling();
    if (result === "confirmed")
      await this.settings.updateSettings({ confirmEngineStart: isEnabled });
    return result;
  }

  private async authoriseEnabling(): Promise<AuthenticationResult> {
    return (await this.authenticator.isAvailable())
      ? "confirmed"
      : "unavailable";
  }

  private async authoriseDisabling(): Promise<AuthenticationResult> {
    const result = await this.authenticator.authenticateOwner(
      "disableConfirmation",
    );
    if (result !== "unavailable") return result;
    // Removing the phone's passcode required that passcode. A sensor fault proves nothing.
    return (await this.authenticator.isAvailable()) ? "failed" : "confirmed";
  }

  private async isRequired(): Promise<boolean> {
    // An unreadable setting must not switch the protection off.
    if (!(await this.settings.loadSettings()))
      return this.authenticator.isAvailable();
    return this.settings.store.getState().confirmEngineStart;
  }
}
