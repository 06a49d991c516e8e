const appConfig = require('@noonwatt/app/metro.config');
const { join } = require('node:path');

// A debug build asks Metro for `index`, which is now this folder's.
module.exports = {
  ...appConfig,
  projectRoot: __dirname,
  watchFolders: [
    ...appConfig.watchFolders,
    appConfig.projectRoot,
    join(__dirname, '../push'),
  ],
};
