export interface PhoneAppRow {
  appId: string;
  /** Null for an app that has no home village. */
  village: string | null;
  /** A JSON list. */
  androidFingerprints: string;
  appleTeamId: string | null;
}

declare module '../db/tables' {
  interface Tables {
    phoneApps: PhoneAppRow;
  }
}
