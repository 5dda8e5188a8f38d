const { dirname } = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(
  dirname(require.resolve('@fourmost/mobile/package.json')),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { output: 'single', favicon: '../apps/mobile/assets/icon.png' },
};
