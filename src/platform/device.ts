export interface Device {
  appVersion: string;
  /** Returns ISO 639 codes such as `ja`, in the user's order of preference. */
  getLanguageCodes: () => string[];
  /** Returns an IANA name such as `Asia/Tokyo`. */
  getTimeZone: () => string;
  openAppSettings: () => Promise<void>;
}
