import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies, version } from '../package.json';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

/** The native files that `expo prebuild` would write. */
function introspectConfig(environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, FLOODLIT_DEBUG_BUILD: '', ...environment }, stdio: 'pipe' },
  );
  return JSON.parse(output)._internal.modResults;
}

function listPermissions({ manifest }, { isRemoved }) {
  return manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function getResource(resources, name) {
  return resources.find(({ $ }) => $.name === name)._;
}

let android;
let ios;

beforeAll(() => {
  ({ android, ios } = introspectConfig());
});

describe('Android', () => {
  const getApplication = () => android.manifest.manifest.application[0];

  test('requests VIBRATE only', () => {
    expect(listPermissions(android, { isRemoved: false })).toEqual(['android.permission.VIBRATE']);
  });

  test('removes every other permission that a library declares', () => {
    const removedPermissions = listPermissions(android, { isRemoved: true });
    const mergedPermissions = listLibraryPermissions().filter(
      (permission) => !removedPermissions.includes(permission),
    );
    expect(mergedPermissions).toEqual(['android.permission.VIBRATE']);
  });

  test('keeps INTERNET when FLOODLIT_DEBUG_BUILD is 1', () => {
    const debugConfig = introspectConfig({ FLOODLIT_DEBUG_BUILD: '1' });
    expect(listPermissions(debugConfig.android, { isRemoved: false }).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('raises the database cap to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('includes the data in the system backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('true');
  });

  test('sends back presses to JavaScript', () => {
    expect(getApplication().$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('is locked to portrait', () => {
    expect(getApplication().activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test.each(['splashscreen_background', 'activityBackground'])('has a dark %s', (name) => {
    expect(getResource(android.colors.resources.color, name)).toBe('#0B1120');
  });

  test('uses the dark theme for native controls', () => {
    const strings = android.strings.resources.string;
    expect(getResource(strings, 'expo_system_ui_user_interface_style')).toBe('dark');
  });
});

describe('iOS', () => {
  test('has no usage strings', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.includes('Usage'))).toEqual([]);
  });

  test('includes the data in the system backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('takes its version from package.json', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test('is locked to portrait', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('has a dark root view', () => {
    expect(ios.infoPlist.RCTRootViewBackgroundColor).toBe(0xff0b1120);
  });

  test('uses the dark theme for native controls', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });

  test('has an icon without an alpha channel', () => {
    expect(readFileSync('assets/icon.png')[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
