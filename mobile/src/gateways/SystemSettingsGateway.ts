export interface SystemSettingsGateway {
  /** Opens the app's page in the system settings, where permissions are granted. */
  openSettings(): Promise<void>;
}
