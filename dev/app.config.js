const { name, slug, scheme, version, userInterfaceStyle } =
  require('@fourmost/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { output: 'single', favicon: '../apps/mobile/assets/icon.png' },
};
