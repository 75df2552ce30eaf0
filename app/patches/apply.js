// Gradle, CocoaPods and Xcode run this, because packages are installed without their scripts.
// With --verify it writes nothing, and fails if a patch is missing.
const {readFileSync, renameSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const patches = require('./patches');

const PACKAGES = join(__dirname, '../../node_modules');

function patched(file, source) {
  return patches[file].reduce((text, [original, replacement]) => {
    if (text.includes(replacement)) return text;
    const parts = text.split(original);
    if (parts.length !== 2)
      throw new Error(`${file} has changed. Fit app/patches/patches.js to it.`);
    return parts.join(replacement);
  }, source);
}

function applyPatches(packages = PACKAGES, {verify = false} = {}) {
  for (const file of Object.keys(patches)) {
    const path = join(packages, file);
    const source = readFileSync(path, 'utf8');
    const wanted = patched(file, source);
    if (wanted === source) continue;
    if (verify) throw new Error(`Run pod install again: ${file} is not patched.`);
    // A new file, so that a hard link to a package cache keeps the original.
    writeFileSync(`${path}.patched`, wanted);
    renameSync(`${path}.patched`, path);
  }
}

if (require.main === module) applyPatches(PACKAGES, {verify: process.argv.includes('--verify')});

module.exports = {applyPatches, PACKAGES};
