module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
};
