import { beforeAll, describe, expect, it } from 'vitest';

import { tool } from './run';

const autolinking = async (...args: string[]) => JSON.parse(await tool('expo/bin/autolinking', [...args, '--json']));
const introspect = async (env = {}) =>
  JSON.parse(await tool('expo/bin/cli', ['config', '--type', 'introspect', '--json'], { env }));

describe('autolinking', () => {
  it('finds the pods', async () => {
    const { dependencies } = await autolinking('react-native-config', '--platform', 'ios');
    expect(dependencies['dapple-dmx-transport'].platforms.ios.podspecPath).toMatch(/DappleNetwork\.podspec$/);
    expect(dependencies['dapple-video'].platforms.ios.podspecPath).toMatch(/DappleVideo\.podspec$/);
    expect(dependencies).toHaveProperty('react-native-nitro-modules');
    expect(JSON.stringify(await autolinking('resolve', '--platform', 'apple'))).toContain('"podName":"DapplePlaces"');
  });

  it('finds the Android packages', async () => {
    const { dependencies } = await autolinking('react-native-config', '--platform', 'android');
    expect(dependencies['dapple-dmx-transport'].platforms.android.packageImportPath).toBe(
      'import com.margelo.nitro.dapplenetwork.DappleNetworkPackage;',
    );
    expect(dependencies['dapple-video'].platforms.android.packageImportPath).toBe(
      'import com.margelo.nitro.dapplevideo.DappleVideoPackage;',
    );
    const resolved = await autolinking('resolve', '--platform', 'android');
    expect(JSON.stringify(resolved.modules)).toContain('expo.modules.filesystem.FileSystemModule');
    expect(resolved.configuration.buildFromSource).toContain('expo-camera');
  });
});

describe('the generated config', () => {
  let config;
  beforeAll(async () => {
    config = await introspect();
  });

  it('asks for the multicast entitlement only where the build has it', async () => {
    const entitlement = ['com.apple.developer.networking.multicast'];
    expect(config.ios.entitlements).not.toHaveProperty(entitlement);
    const { ios } = await introspect({ DAPPLE_MULTICAST: '1' });
    expect(ios.entitlements).toHaveProperty(entitlement, true);
    expect([config.ios.infoPlist.DappleMulticast, ios.infoPlist.DappleMulticast]).toEqual([undefined, true]);
  });

  it('explains the three iOS permissions in its own words, and asks for no other', () => {
    const reasons = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Dapple /),
      NSCameraUsageDescription: expect.stringMatching(/^Dapple /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Dapple /),
    });
  });

  it("declares the app's scene and the external display's", () => {
    expect(config.ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
      UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
        { UISceneClassName: 'DappleFeedWindowScene', UISceneDelegateClassName: 'DappleFeedScene' },
      ],
    });
  });

  it('declares that it tracks and collects nothing, and why it uses each listed API', () => {
    const { NSPrivacyAccessedAPITypes: apis, ...rest } = config.ios.privacyManifests;
    expect(rest).toEqual({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(apis.map((api) => Object.values(api).join().replace('NSPrivacyAccessedAPICategory', ''))).toEqual([
      'UserDefaults,CA92.1',
      'FileTimestamp,C617.1,3B52.1',
      'SystemBootTime,35F9.1',
      'DiskSpace,E174.1,85F4.1',
    ]);
  });

  it("has Android's permissions, and blocks those that libraries add", () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission'];
    const named = (removed: boolean) =>
      permissions
        .filter(({ $ }) => removed === ($['tools:node'] === 'remove'))
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(named(false).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(named(true).sort()).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  it('keeps its activity when a keyboard or a display is plugged in', () => {
    const [activity] = config._internal.modResults.android.manifest.manifest.application[0].activity;
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'keyboard',
        'keyboardHidden',
        'navigation',
        'touchscreen',
        'density',
        'colorMode',
        'screenSize',
      ]),
    );
  });

  it('leaves out the barcode scanner', () => {
    const { android, ios } = config._internal.modResults;
    const key = 'expo.camera.barcode-scanner-enabled';
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'false' });
    expect(ios.podfileProperties[key]).toBe('false');
  });

  it('turns both ways and opens .dapple files', () => {
    const { infoPlist } = config.ios;
    const [activity] = config._internal.modResults.android.manifest.manifest.application[0].activity;
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    const [type] = infoPlist.UTExportedTypeDeclarations;
    expect(type.UTTypeTagSpecification).toEqual({ 'public.filename-extension': ['dapple'] });
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([type.UTTypeIdentifier]);
    expect(JSON.stringify(activity['intent-filter'])).toContain('"android:scheme":"content"');
  });
});
