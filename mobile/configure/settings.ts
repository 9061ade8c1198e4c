import type {PhoneApp} from '@village/contract/phoneApps/phoneApp';

/** The stores want a whole number that grows with each release: 1.2.3 is 1002003. */
function buildNumberOf(version: string): number {
  return version
    .split('.')
    .reduce((number, part) => number * 1000 + parseInt(part, 10), 0);
}

export function settingsFiles(
  app: PhoneApp,
  version: string,
): Record<string, string> {
  const host = new URL(app.server).hostname;
  const buildNumber = buildNumberOf(version);
  const xcode = {
    VILLAGE_APP_NAME: app.name,
    VILLAGE_APP_ID: app.appId,
    VILLAGE_HOST: host,
    DEVELOPMENT_TEAM: app.appleTeamId ?? '',
    MARKETING_VERSION: version,
    CURRENT_PROJECT_VERSION: buildNumber,
  };
  return {
    'ios/App.xcconfig': Object.entries(xcode)
      .map(([key, value]) => `${key} = ${value}\n`)
      .join(''),
    // The quotes keep an apostrophe from being read as syntax.
    'android/res/values/strings.xml': `<resources><string name="app_name">"${app.name}"</string></resources>\n`,
    'settings.json': JSON.stringify({...app, host, version, buildNumber}),
  };
}
