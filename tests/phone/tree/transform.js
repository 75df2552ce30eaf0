// The whole app is thousands of files. Babel takes only those in Flow, which esbuild cannot read.
const {createTransformer} = require('babel-jest');
const esbuild = require('../../support/transform');

const babel = createTransformer({
  presets: ['module:@react-native/babel-preset'],
  configFile: false,
});
const FLOW = /node_modules[\\/]@?react-native[\\/]/;

module.exports = {
  getCacheKey: esbuild.getCacheKey,
  process: (source, path, options) =>
    (FLOW.test(path) ? babel : esbuild).process(source, path, options),
};
