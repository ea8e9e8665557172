const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);

function matchDirectory(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

// A production import of either directory fails the build.
config.resolver.blockList = [
  config.resolver.blockList,
  matchDirectory('server'),
  matchDirectory('dev'),
].flat();

module.exports = config;
