const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build inlines app.config.js into expo-constants, and all checkouts share Metro's cache.
config.cacheVersion += process.env.PUBLIC_URL ?? '';

module.exports = config;
