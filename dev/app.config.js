const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// This project only serves JavaScript: the development build takes its native config from the root.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  scheme: exp.scheme,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: [...exp.platforms, 'web'],
};
