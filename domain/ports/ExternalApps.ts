export interface ExternalApps {
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
