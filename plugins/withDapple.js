const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { withDangerousMod, withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const { bundleTranscodePage } = require('./transcodePage');
const { withSetUp } = require('./withSetUp');

/** Signing fails with this entitlement until Apple has granted it, so a build asks for it. */
const withMulticast = (config) =>
  withEntitlementsPlist(config, (mod) => {
    if (process.env.DAPPLE_MULTICAST === '1') mod.modResults['com.apple.developer.networking.multicast'] = true;
    return mod;
  });

/** iOS has no public call that reads an entitlement, so the app learns of it from this key. */
const withMulticastKey = (config) =>
  withInfoPlist(config, (mod) => {
    if (process.env.DAPPLE_MULTICAST === '1') mod.modResults.DappleMulticast = true;
    return mod;
  });

/** expo-build-properties writes the manifest and refuses any other. Listed before it, this plugin runs after it. */
const withFeedScene = (config) =>
  withInfoPlist(config, (mod) => {
    const manifest = structuredClone(mod.modResults.UIApplicationSceneManifest);
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleExternalDisplayNonInteractive = [
      { UISceneConfigurationName: 'Feed', UISceneDelegateClassName: 'DappleFeedScene' },
    ];
    mod.modResults.UIApplicationSceneManifest = manifest;
    return mod;
  });

const withTranscodePage = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const assets = join(mod.modRequest.platformProjectRoot, 'app/src/main/assets');
      mkdirSync(assets, { recursive: true });
      writeFileSync(join(assets, 'transcode.js'), bundleTranscodePage());
      return mod;
    },
  ]);

module.exports = (config) =>
  withPlugins(config, [withSetUp, withMulticast, withMulticastKey, withFeedScene, withTranscodePage]);
