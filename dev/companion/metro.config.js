const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is served with the preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
