require('../node-polyfills');

const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

/** The part of the release config that applies in Expo Go and in the browser preview. */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: `../${expo.icon}` },
};
