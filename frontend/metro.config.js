const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release build inlines this address, and Metro's cache would hand one build's value to the next.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_GIFT_SERVER_URL ?? ''}`;

module.exports = config;
