/** One file of `mobile/villages/`: all that sets a phone app apart. */
export interface PhoneApp {
  name: string;
  /** Android's application id, iOS's bundle identifier and the link scheme. */
  appId: string;
  /** The server's origin. */
  server: string;
  homeVillage: string | null;
  /** A square picture, by its path from the file. */
  icon: string | null;
  sentryDsn: string | null;
  androidMapsKey: string | null;
  /** SHA-256 of each certificate that signs the Android app. */
  androidFingerprints: string[];
  appleTeamId: string | null;
}
