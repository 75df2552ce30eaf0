// Jest's transform for all that is not Flow: esbuild takes a fraction of Babel's time.
const {createHash} = require('node:crypto');
const {transformSync, version} = require('esbuild');

const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  target: 'node20',
  sourcemap: true,
  // Jest loads every module through `require`.
  supported: {'dynamic-import': false},
};

module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(JSON.stringify([source, path, version, OPTIONS]))
      .digest('hex'),

  process(source, path) {
    const loader = path.match(/tsx?$/)?.[0] ?? 'jsx';
    return transformSync(source, {...OPTIONS, loader, sourcefile: path});
  },
};
