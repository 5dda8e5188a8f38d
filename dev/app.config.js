const { name, slug, scheme, version, userInterfaceStyle, experiments } =
  require('@fourmost/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  web: { output: 'single', favicon: '../apps/mobile/assets/icon.png' },
};
