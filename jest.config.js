const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'];

/** Packages that ship untranspiled source or ES modules. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`];

/** `*.test.tsx` files render components, once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    transformIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
