const path = require('node:path');

const preset = require('jest-expo/jest-preset');

const lucideIcons = path.dirname(require.resolve('lucide-react-native/icons/check'));

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/native-modules.ts'],
  moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js` },
  // The preset's list, and the colour picker, whose worklets need the Babel plugin.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('native-base', 'native-base|reanimated-color-picker'),
  ),
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // The first render in a file compiles much of React Native.
  testTimeout: 60_000,
};
