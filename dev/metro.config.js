require('../node-polyfills');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const sirv = require('sirv');

const repositoryRoot = path.dirname(__dirname);
const serveStaticFile = sirv(path.join(repositoryRoot, 'static'), { dev: true });

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];

// The dev server stands in for the host of the streamed videos.
config.server.enhanceMiddleware = serveBundle => (request, response, next) =>
  serveStaticFile(request, response, () => serveBundle(request, response, next));

module.exports = config;
