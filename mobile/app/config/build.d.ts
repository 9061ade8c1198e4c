/** What `npm run configure` chose; Metro resolves the name to its output. */
declare module 'phone-app-settings' {
  const settings: {
    appId: string;
    server: string;
    homeVillage: string | null;
    sentryDsn: string | null;
    androidMapsKey: string | null;
  };
  export default settings;
}
