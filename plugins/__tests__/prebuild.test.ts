import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/lib/language';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const MAIN_DIRECTORY = 'android/app/src/main';
const projectRoot = mkdtempSync(path.join(tmpdir(), 'loggia-prebuild-'));

function runCommand(...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', ['--no', '--', ...args], { cwd: projectRoot, env, encoding: 'utf8' });
}

function readText(filePath) {
  return readFileSync(path.resolve(projectRoot, filePath), 'utf8');
}

/** Elements become arrays, and attributes lose their namespace prefix. */
function readXml(filePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(filePath));
}

const readManifest = (directory = MAIN_DIRECTORY) => readXml(`${directory}/AndroidManifest.xml`).manifest[0];
const readActivity = () => readManifest().application[0].activity[0];
const readPlist = (name) => plist.parse(readText(`ios/Loggia/${name}`));
const getLinkedModules = (platform) =>
  JSON.parse(runCommand('expo-modules-autolinking', 'resolve', '--platform', platform, '--json')).modules;

/** Android reads `\\.` as a dot, and its `.*` stops at the first occurrence of the character that follows. */
function matchesPathPattern(pathPattern, uriPath) {
  return new RegExp(`^${pathPattern.replaceAll('.*\\\\.', '[^.]*\\.')}$`).test(uriPath);
}

/** Applies the data test of Android's `IntentFilter` to a content URI. */
function acceptsIntent(action, uriPath, mimeType) {
  return readActivity()['intent-filter'].some((filter) => {
    const getValues = (attribute) => (filter.data ?? []).flatMap((data) => data[attribute] ?? []);
    const [schemes, pathPatterns, mimeTypes] = ['scheme', 'pathPattern', 'mimeType'].map(getValues);
    return (
      filter.action[0].name === `android.intent.action.${action}` &&
      filter.category.some(({ name }) => name === 'android.intent.category.DEFAULT') &&
      schemes.every((scheme) => scheme === 'content') &&
      (pathPatterns.length === 0 || pathPatterns.some((pattern) => matchesPathPattern(pattern, uriPath))) &&
      (mimeType ? mimeTypes.includes(mimeType) || mimeTypes.includes('*/*') : mimeTypes.length === 0)
    );
  });
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  runCommand('expo', 'prebuild', '--no-install');
}, 300_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  test('the release removes every permission that the app or an Expo module declares', () => {
    const moduleDirectories = getLinkedModules('android')
      .flatMap((module) => module.projects)
      .map((project) => path.join(project.sourceDir, 'src/main'))
      .filter((directory) => existsSync(path.join(directory, 'AndroidManifest.xml')));
    const permissions = [MAIN_DIRECTORY, 'android/app/src/release', ...moduleDirectories].flatMap(
      (directory) => readManifest(directory)['uses-permission'] ?? [],
    );
    const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);

    expect(removedNames).toContain('android.permission.INTERNET');
    expect(permissions.filter(({ name }) => !removedNames.includes(name))).toEqual([]);
  });

  test('a debug build can reach Metro', () => {
    expect(readManifest()['uses-permission']).toContainEqual({ name: 'android.permission.INTERNET' });
  });

  test('backup is off', () => {
    expect(readManifest().application[0]).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the models and the Recent list', (section) => {
    const [rules] = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];
    expect(rules[section][0].exclude).toEqual(
      expect.arrayContaining(['root', 'file', 'database'].map((domain) => ({ domain, path: '.' }))),
    );
  });

  test('system settings list the seven languages', () => {
    const [localeConfig] = readXml(`${MAIN_DIRECTORY}/res/xml/locales_config.xml`)['locale-config'];
    expect(readManifest().application[0].localeConfig).toBe('@xml/locales_config');
    expect(localeConfig.locale.map(({ name }) => name)).toEqual(LANGUAGES);
  });

  test('a change of language, window or keyboard keeps the activity', () => {
    expect(readActivity().configChanges.split('|')).toEqual(
      expect.arrayContaining(['locale', 'layoutDirection', 'screenSize', 'keyboard', 'navigation', 'uiMode']),
    );
  });

  test.each([
    ['VIEW', '/attachments/17', 'application/octet-stream', true],
    ['VIEW', '/attachments/17', 'text/xml', true],
    ['VIEW', '/attachments/17', 'application/zip', true],
    ['VIEW', '/Download/model.archimate', 'application/x-unknown', true],
    ['VIEW', '/com.example.files/model v1.2.archimate', null, true],
    ['SEND', '', 'application/octet-stream', true],
    ['SEND', '', 'application/xml', true],
    ['VIEW', '/Pictures/photo.jpg', 'image/jpeg', false],
    ['VIEW', '/Download/model.archimate.pdf', 'application/pdf', false],
    ['SEND', '', 'text/plain', false],
  ])('accepting %s of "%s" as %s is %s', (action, uriPath, mimeType, expected) => {
    expect(acceptsIntent(action, uriPath, mimeType)).toBe(expected);
  });

  test('a restored activity flags its intent before the local module reads it', () => {
    expect(readText(`${MAIN_DIRECTORY}/java/app/loggia/viewer/MainActivity.kt`)).toMatch(
      /if \(savedInstanceState != null\) intent\.addFlags\(\S+LAUNCHED_FROM_HISTORY\)[^}]+super\.onCreate\(/,
    );
  });

  test('the app requests the large heap that reading a 100 MB file needs', () => {
    expect(readManifest().application[0].largeHeap).toBe('true');
  });

  test('the web view reports no usage statistics', () => {
    expect(readManifest().application[0]['meta-data']).toContainEqual({
      name: 'android.webkit.WebView.MetricsOptOut',
      value: 'true',
    });
  });

  test('the app runs in any orientation and window size', () => {
    expect(readActivity()).toMatchObject({ screenOrientation: 'unspecified', resizeableActivity: 'true' });
  });

  test('the app needs no touchscreen', () => {
    expect(readManifest()['uses-feature']).toEqual([
      { name: 'android.hardware.touchscreen', required: 'false' },
    ]);
  });

  test('the adaptive icon has a monochrome layer', () => {
    expect(readText(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });
});

describe('iOS', () => {
  test('the app adopts the scene life cycle, without which a build with Xcode 27 does not launch', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(readText('ios/Loggia/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('the app asks for no permission', () => {
    expect(Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  test('system settings list the seven languages', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('the app receives copies of .archimate, XML and ZIP files', () => {
    const info = readPlist('Info.plist');
    const [modelType] = info.UTImportedTypeDeclarations;
    expect(modelType.UTTypeTagSpecification['public.filename-extension']).toEqual(['archimate']);
    expect(info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
      modelType.UTTypeIdentifier,
      'public.xml',
      'public.zip-archive',
    ]);
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test.each(LANGUAGES)('every document type has a name in %s', (language) => {
    const info = readPlist('Info.plist');
    const strings = readText(`ios/Loggia/Supporting/${language}.lproj/InfoPlist.strings`);
    const nameKeys = [
      ...info.CFBundleDocumentTypes.map((type) => type.CFBundleTypeName),
      ...info.UTImportedTypeDeclarations.map((type) => type.UTTypeDescription),
    ];
    for (const nameKey of nameKeys) expect(strings).toMatch(new RegExp(`^${nameKey} = "[^"]+";$`, 'm'));
  });

  test('the app runs on iPad in split screen and on a Mac', () => {
    const project = readText('ios/Loggia.xcodeproj/project.pbxproj');
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(project).toContain('SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD = YES');
    expect(readPlist('Info.plist').UIRequiresFullScreen).toBe(false);
    expect(readPlist('Info.plist')['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test.each(['android', 'apple'])('%s links the local module and none that reports or updates', (platform) => {
  const packageNames = getLinkedModules(platform).map((module) => module.packageName);
  expect(packageNames).toContain('loggia-device');
  expect(packageNames.join(' ')).not.toMatch(
    /updates|insights|observe|analytics|metrics|sentry|crash|firebase/,
  );
});
