const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfViewer } = require('./viewer/build');

// Here, so that the page exists however Metro is started: the dev server, an export or a native build.
buildPdfViewer();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

module.exports = config;
