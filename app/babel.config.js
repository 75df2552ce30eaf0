const buildVariables = require('./buildVariables');

/** Only the named ones: the build's environment also holds the keystore's passwords. */
const inlineBuildVariables = ({types}) => ({
  visitor: {
    MemberExpression(path) {
      const name = buildVariables.find(each => path.matchesPattern(`process.env.${each}`));
      if (name) path.replaceWith(types.valueToNode(process.env[name]));
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    inlineBuildVariables,
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // This one must come last.
    'react-native-worklets/plugin',
  ],
};
