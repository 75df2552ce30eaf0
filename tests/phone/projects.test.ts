// What a first build or launch depends on, read from the Android and iOS projects.
import {X509Certificate} from 'node:crypto';
import {cpSync, existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {transformSync} from '@babel/core';
import babelConfig from '../../app/babel.config';
import {dependencies} from '../../app/package.json';
import {applyPatches, PACKAGES} from '../../app/patches/apply';
import patches from '../../app/patches/patches';

const read = (path: string) => readFileSync(resolve(__dirname, '../../app', path), 'utf8');

describe('the patches', () => {
  const copy = mkdtempSync(join(tmpdir(), 'patches-'));
  const files = Object.keys(patches);
  const sources = () => files.map(file => read(join(copy, file)));
  beforeAll(() => {
    for (const file of files) cpSync(join(PACKAGES, file), join(copy, file));
    applyPatches(copy);
  });
  afterAll(() => rmSync(copy, {recursive: true}));

  test('fit the installed libraries, and apply only once', () => {
    const once = sources();
    applyPatches(copy);
    expect(sources()).toEqual(once);
    expect(() => applyPatches(copy, {verify: true})).not.toThrow();
  });

  test.each(['RNStorage.kt', 'RNStorage.swift'])('flush each write of %s', name => {
    const source = sources()[files.findIndex(file => file.endsWith(name))];
    const writes = source.match(/db\.(set|remove)Values.*\n.*/g);
    expect(writes).toEqual(Array(2).fill(expect.stringContaining('flush()')));
  });

  test.each(['android/settings.gradle', 'ios/Podfile'])('are applied by %s', file => {
    expect(read(file)).toContain('../patches/apply.js');
  });
});

describe('iOS', () => {
  test('has the scene that iOS 27 demands, and gives its window to the cropper', () => {
    const [, name] = read('ios/LoanOfficerField/Info.plist').match(
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
    );
    const [, scene] = read('ios/LoanOfficerField/AppDelegate.swift').split(`class ${name}:`);
    for (const duty of ['app?.window = window', 'startReactNative', 'resumeExternalUserAgentFlow'])
      expect(scene).toContain(duty);
  });

  test("raises the target of the pods' resource bundles", () => {
    expect(read('ios/Podfile')).toMatch(/resource_bundle_targets.*\n.*IPHONEOS_DEPLOYMENT_TARGET/);
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';

  test('keeps the activity when Back is pressed on Home', () => {
    expect(read(`${MAIN}/java/org/loanofficerfield/app/MainActivity.kt`)).toMatch(
      /invokeDefaultOnBackPressed\(\) {\s*moveTaskToBack\(true\)\s*}/,
    );
  });

  test("trusts the system's roots and that of Let's Encrypt, and no other", () => {
    const config = read(`${MAIN}/res/xml/network_security_config.xml`);
    expect(config.match(/(?<=<certificates src=")[^"]+/g)).toEqual(['system', '@raw/isrg_root_x1']);
    const {fingerprint256} = new X509Certificate(read(`${MAIN}/res/raw/isrg_root_x1.pem`));
    expect(fingerprint256.replaceAll(':', '')).toBe(
      '96BCEC06264976F37460779ACF28C5A7CFE8A3C0AAE11A8FFCEE05C0BDDF08C6',
    );
  });

  test('the workflow installs every SDK platform that a library pins', () => {
    const pinned = Object.keys(dependencies)
      .map(name => join(PACKAGES, name, 'android/build.gradle'))
      .filter(existsSync)
      .concat('android/build.gradle')
      .flatMap(file => read(file).match(/(?<=compileSdk(Version)? =? ?)\d+/g) ?? []);
    const installed = read('../.github/workflows/android.yml').match(/(?<=platforms;android-)\d+/g);
    expect(new Set(installed)).toEqual(new Set(pinned));
  });
});

test('only the build settings are written into the bundle', () => {
  jest.replaceProperty(process, 'env', {FIELD_SERVER_URL: 'https://a', FIELD_KEY_PASSWORD: 'b'});
  const {code} = transformSync(
    'use(process.env.FIELD_SERVER_URL, process.env.FIELD_KEY_PASSWORD)',
    {
      plugins: [babelConfig.plugins[0]],
      configFile: false,
    },
  );
  expect(code).toBe('use("https://a", process.env.FIELD_KEY_PASSWORD);');
});
