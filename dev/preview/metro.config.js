const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const nativeWindOptions = require('../../nativewind.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '../..')];
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, nativeWindOptions);
