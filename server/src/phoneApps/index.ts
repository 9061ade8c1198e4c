import type {Feature} from '../feature';
import {phoneAppCommands} from './commands';
import {appleAssociation, assetLinks} from './linkFiles';
import {listPhoneApps} from './store';

export const phoneApps: Feature = {
  // Android and iOS fix these addresses, which are public and outside the API.
  routes({app}, {db}) {
    app.get('/.well-known/assetlinks.json', async () =>
      assetLinks(await listPhoneApps(db)),
    );
    app.get('/.well-known/apple-app-site-association', async () =>
      appleAssociation(await listPhoneApps(db)),
    );
  },
  commands: phoneAppCommands,
};
