const buildVariables = require('./buildVariables');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: buildVariables}],
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // This one must come last.
    'react-native-worklets/plugin',
  ],
};
