// The whole app is thousands of files. Babel takes only those in Flow, which esbuild cannot read.
const {createHash} = require('node:crypto');
const {createTransformer} = require('babel-jest');
const {transformSync, version} = require('esbuild');

const babel = createTransformer({
  presets: ['module:@react-native/babel-preset'],
  configFile: false,
});
const FLOW = /node_modules[\\/]@?react-native[\\/]/;
const OPTIONS = {format: 'cjs', jsx: 'automatic', target: 'node20', sourcemap: true};

module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(JSON.stringify([source, path, version, OPTIONS]))
      .digest('hex'),

  process(source, path, options) {
    if (FLOW.test(path)) return babel.process(source, path, options);
    const loader = path.match(/tsx?$/)?.[0] ?? 'jsx';
    return transformSync(source, {...OPTIONS, loader, sourcefile: path});
  },
};
