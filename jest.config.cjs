// These packages ship JSX, TypeScript or ES modules, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@material',
  '@pchmn',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: [`**/*.test?(.${platform}).ts`],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.css$': ['<rootDir>/test/native/support/cssTransformer.cjs', { platform }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
}

// With a cold cache, a file's first test includes Babel's time for the whole app.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 360_000 };
