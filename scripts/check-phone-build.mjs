// Does every step of a phone build that needs no mobile SDK: autolinking, codegen, and a release
// bundle for each platform, compiled to Hermes bytecode. It writes only to a temporary folder.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';

const PLATFORMS = ['android', 'ios'];
const APP = fileURLToPath(new URL('../app', import.meta.url));
const require = createRequire(join(APP, 'package.json'));
const packageFolder = name => dirname(require.resolve(`${name}/package.json`));
const output = mkdtempSync(join(tmpdir(), 'phone-build-'));

const run = (command, ...args) =>
  execFileSync(command, args, {cwd: APP, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26});
const reactNative = (...args) =>
  run(
    process.execPath,
    '--max-semi-space-size=64',
    join(packageFolder('react-native'), 'cli.js'),
    ...args,
  );

function checkAutolinking() {
  const {project, dependencies: linked} = JSON.parse(reactNative('config'));
  const hasNativeCode = name => {
    const folder = require.resolve
      .paths(name)
      .map(parent => join(parent, name))
      .find(existsSync);
    return name !== 'react-native' && readdirSync(folder).some(file => file.endsWith('.podspec'));
  };
  const libraries = Object.keys(require('./package.json').dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const unlinked = libraries.filter(name => !linked[name]?.platforms[platform]);
    if (!project[platform] || unlinked.length > 0) {
      throw new Error(`Autolinking on ${platform} misses: ${unlinked.join(', ') || 'the project'}`);
    }
  }
  return `${libraries.length} native libraries on both platforms`;
}

function checkProjectPaths() {
  const gradle = ['settings.gradle', 'build.gradle'].map(file =>
    readFileSync(join(APP, 'android', file), 'utf8'),
  );
  const paths = gradle.join().match(/\.\.\/[\w./@-]*node_modules[\w./@-]*/g);
  const missing = paths.filter(path => !existsSync(join(APP, 'android', path)));
  if (missing.length > 0) {
    throw new Error(`Gradle points at folders that do not exist: ${missing.join(', ')}`);
  }
  return "Gradle's paths exist";
}

function checkCodegen(platform) {
  const folder = join(output, `codegen-${platform}`);
  reactNative('codegen', '--platform', platform, '--outputPath', folder);
  const files = readdirSync(folder, {recursive: true}).filter(file => file.endsWith('.h'));
  if (files.length === 0) {
    throw new Error(`Codegen wrote no headers for ${platform}.`);
  }
  return `${files.length} headers`;
}

function checkBundle(platform) {
  const bundle = join(output, `${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    // Each worker warms Babel up anew, and under `npm test` the other cores are busy.
    'max-workers': 1,
    'entry-file': 'index.ts',
    'bundle-output': bundle,
    'assets-dest': join(output, platform),
  };
  reactNative('bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`));

  if (process.platform === 'linux' && process.arch !== 'x64') {
    return 'bundled but not compiled, because on Linux hermesc runs only on x64';
  }
  const system = {linux: 'linux64', darwin: 'osx', win32: 'win64'}[process.platform];
  const hermesc = join(packageFolder('hermes-compiler'), 'hermesc', `${system}-bin`, 'hermesc');
  run(hermesc, '-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  return `${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

try {
  console.log(`Autolinking: ${checkAutolinking()}`);
  console.log(`Projects: ${checkProjectPaths()}`);
  for (const platform of PLATFORMS) {
    console.log(`Codegen for ${platform}: ${checkCodegen(platform)}`);
    console.log(`Release bundle for ${platform}: ${checkBundle(platform)}`);
  }
} catch (error) {
  console.error(`The phone build check failed.\n${error.stdout ?? ''}${error.message}`);
  process.exitCode = 1;
} finally {
  rmSync(output, {recursive: true, force: true});
}
