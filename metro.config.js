const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's build directory holds thousands of files that Metro would otherwise watch.
config.resolver.blockList = [config.resolver.blockList, /[/\\]server[/\\]target[/\\]/].flat();

module.exports = config;
