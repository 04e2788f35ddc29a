const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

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
      {
        UISceneConfigurationName: 'Feed',
        UISceneClassName: 'DappleFeedWindowScene',
        UISceneDelegateClassName: 'DappleFeedScene',
      },
    ];
    mod.modResults.UIApplicationSceneManifest = manifest;
    return mod;
  });

/** A keyboard, a dock or a display changes these. Android recreates an activity that does not list them. */
const HANDLED_CHANGES = ['navigation', 'touchscreen', 'density', 'fontScale', 'colorMode'];

const withHandledChanges = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...HANDLED_CHANGES])].join('|');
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
  withPlugins(config, [
    withSetUp,
    withMulticast,
    withMulticastKey,
    withFeedScene,
    withHandledChanges,
    withTranscodePage,
  ]);
