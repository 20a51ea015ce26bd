export interface LinkOpener {
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>
  /** Opens a `tel:` or `mailto:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>
}
