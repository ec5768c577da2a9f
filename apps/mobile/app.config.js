const { applicationId } = require('./identity.json');
const { version } = require('./package.json');

module.exports = {
  name: 'Jobsite Toolkit',
  slug: 'offline-jobsite-toolkit',
  version,
  orientation: 'portrait',
  ios: { bundleIdentifier: applicationId },
  android: { package: applicationId },
  web: { output: 'single', favicon: './assets/favicon.png' },
};
