const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without this, Metro ignores edits outside this directory.
config.watchFolders = [path.resolve(__dirname, '../..')];

// The PDF stand-in loads PDFium's WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
