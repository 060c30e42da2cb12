const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build ships its own QR decoder; see src/device/qrDecoder.web.ts.
config.resolver.assetExts.push("wasm");

module.exports = config;
