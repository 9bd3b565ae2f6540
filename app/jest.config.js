// Keeps Node's fetch. Expo's replacement needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const BABEL_PLUGINS = [
  // Metro implements `import()` itself, and Jest does not.
  '@babel/plugin-transform-dynamic-import',
  'react-native-paper/babel',
];

function createProject(preset) {
  const [transformer, options] = require(`${preset}/jest-preset`).transform[SOURCE_FILE_PATTERN];
  return {
    preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-runtime.ts'],
    clearMocks: true,
    transform: { [SOURCE_FILE_PATTERN]: [transformer, { ...options, plugins: BABEL_PLUGINS }] },
    moduleNameMapper: {
      // The build that Metro picks.
      '^joi$': 'joi/dist/joi-browser.min.js',
      // Under the "react-native" export condition these are ES modules, which Jest cannot load.
      '^otpauth$': require.resolve('otpauth'),
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/start-backend.ts',
  globalTeardown: '<rootDir>/test/support/stop-backend.ts',
  maxWorkers: 2,
  // With an empty cache, a file's first test waits for Babel to compile the lazily loaded modules.
  testTimeout: 120_000,
  projects: ['jest-expo/ios', 'jest-expo/android'].map(createProject),
};
