import type {PhoneAppRow} from './tables';

/** Android reads an app's paths from the app itself; this file only vouches for it. */
export function assetLinks(apps: PhoneAppRow[]): object[] {
  return apps
    .map(app => ({
      namespace: 'android_app',
      package_name: app.appId,
      sha256_cert_fingerprints: JSON.parse(app.androidFingerprints) as string[],
    }))
    .filter(target => target.sha256_cert_fingerprints.length > 0)
    .map(target => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target,
    }));
}

function pathsOf(village: string | null): object[] {
  return village
    ? [{'/': `/${village}`}, {'/': `/${village}/*`}]
    : // Posters and calendar files must reach the browser.
      [{'/': '/api/*', exclude: true}, {'/': '/*'}];
}

/** iOS takes the first installed app that matches, so villages' own apps come first. */
export function appleAssociation(apps: PhoneAppRow[]): object {
  const details = apps
    .filter(app => app.appleTeamId)
    .sort((a, b) => Number(!a.village) - Number(!b.village))
    .map(app => ({
      appIDs: [`${app.appleTeamId}.${app.appId}`],
      components: pathsOf(app.village),
    }));
  return {applinks: {details}};
}
