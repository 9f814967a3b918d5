const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { addStandInRoutes } = tsx.require('./server/standInRoutes.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addStandInRoutes;

module.exports = config;
