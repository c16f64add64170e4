const { getConfig } = require('expo/config');
const path = require('node:path');

const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } = getConfig(
  path.resolve(__dirname, '..'),
).exp;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  ios: { supportsTablet: true },
};
