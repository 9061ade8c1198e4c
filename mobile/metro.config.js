const {existsSync} = require('node:fs');
const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const settings =
  process.env.VILLAGE_SETTINGS ??
  path.join(__dirname, 'generated/settings.json');
if (!existsSync(settings)) {
  throw new Error('Choose an app first: npm run -w mobile configure -- <name>');
}

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'phone-app-settings' ? settings : name,
    platform,
  );

module.exports = config;
