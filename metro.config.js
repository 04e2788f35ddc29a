const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { licenceModule } = require('./scripts/buildSettings.cjs');
const { keepEnginePacked } = require('./scripts/packEngine.mjs');

// The packed engine is a file, written before Metro reads any, so Metro's cache sees each change in it.
keepEnginePacked();

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === '@dapple/licence' ? licenceModule() : name, platform);
// NativeWind copies this into the cache's key, where an absolute path would give each clone a cold cache.
config.transformerPath = config.transformerPath.replaceAll('\\', '/').split('/node_modules/').pop();

module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
