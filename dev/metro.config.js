const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { withAppStyles } = require('../scripts/withAppStyles');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withAppStyles(config);
