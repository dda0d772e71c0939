import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { LANGUAGES } from '@/domain/language';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const readProjectFile = (filePath) => fs.readFileSync(path.join(PROJECT_DIRECTORY, filePath));

function readExpoConfig(...cliArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', ...cliArguments, '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output.toString());
}

const config = readExpoConfig('--type', 'introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];
const readLocaleTexts = (language) =>
  JSON.parse(readProjectFile(config.locales[language]).toString());
const listUsageKeys = (plist) =>
  Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  it('declares only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it.each([
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s, which a library declares', (permission) => {
    expect(listPermissions({ isRemoved: true })).toContain(permission);
  });

  it('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('references the data extraction rules', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  it.each(['root', 'file', 'database', 'sharedpref'])(
    'excludes the %s domain from device-to-device transfer',
    (domain) => {
      const [, transferRules] = readProjectFile('plugins/data_extraction_rules.xml')
        .toString()
        .split('device-transfer>');

      expect(transferRules).toContain(`<exclude domain="${domain}" path="." />`);
    },
  );

  it('refuses cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  it('runs in portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('supports right-to-left layout', () => {
    expect(application.$['android:supportsRtl']).toBe('true');
  });
});

describe('iOS', () => {
  it('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('describes only foreground location and motion', () => {
    expect(listUsageKeys(ios.infoPlist)).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('refuses cleartext traffic beyond the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('excludes stored data from backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('runs in portrait', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });
});

describe('localization', () => {
  it('lists the six languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it('sets no option that would overwrite the direction chosen in the app', () => {
    expect(JSON.stringify(config)).not.toMatch(/supportsRTL|forcesRTL/);
  });

  it('defaults to the English texts', () => {
    expect(ios.infoPlist).toMatchObject(readLocaleTexts('en').ios);
  });

  it.each(listUsageKeys(ios.infoPlist))('has a distinct %s in each language', (key) => {
    const texts = LANGUAGES.map((language) => readLocaleTexts(language).ios[key]);

    expect(new Set(texts.filter(Boolean)).size).toBe(6);
  });

  it.each(LANGUAGES)('names the app as its interface does in %s', (language) => {
    const { appName } = JSON.parse(
      readProjectFile(`assets/locales/${language}/app.json`).toString(),
    ).common;

    expect(readLocaleTexts(language)).toMatchObject({
      ios: { CFBundleDisplayName: appName },
      android: { app_name: appName },
    });
  });
});

describe('images', () => {
  it('has an opaque 1024 px icon, as the App Store requires', () => {
    const { width, height, alpha } = PNG.sync.read(readProjectFile(config.icon));

    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });

  it.each([
    config.android.adaptiveIcon.foregroundImage,
    config.android.adaptiveIcon.monochromeImage,
    getPluginOptions('expo-notifications').icon,
    getPluginOptions('expo-splash-screen').image,
  ])('has a transparent background in %s', (filePath) => {
    const cornerAlpha = PNG.sync.read(readProjectFile(filePath)).data[3];

    expect(cornerAlpha).toBe(0);
  });
});

it("turns off the router's sitemap", () => {
  expect(config.extra.router.sitemap).toBe(false);
});

it("gives the dev entry the app's run-time settings", () => {
  expect(readExpoConfig('dev')).toMatchObject({
    scheme: 'samt',
    version: config.version,
    extra: { router: { sitemap: false } },
  });
});
