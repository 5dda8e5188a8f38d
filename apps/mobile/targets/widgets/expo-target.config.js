// app.config.ts has made TypeScript loadable by the time that this is read.
const { QUADRANTS } = require('@fourmost/core');
const { paletteOf } = require('@fourmost/theme');

const themed = (name) => ({ light: paletteOf('light')[name], dark: paletteOf('dark')[name] });

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'widgets',
  displayName: name,
  bundleIdentifier: '.widgets',
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: themed('primary'),
    $widgetBackground: themed('card'),
    muted: themed('muted'),
    ...Object.fromEntries(QUADRANTS.map((quadrant) => [quadrant, themed(quadrant)])),
  },
});
