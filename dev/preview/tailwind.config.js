const path = require('node:path');

const appConfig = require('../../tailwind.config');

// NativeWind's Tailwind process reads the config of its working directory.
module.exports = {
  ...appConfig,
  content: appConfig.content.files.map((glob) => path.posix.join('../..', glob)),
};
