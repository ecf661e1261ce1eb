const TRANSFORMED_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|tinybase|lucide-react-native';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/scripts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** `*.test.tsx` files run once under each phone preset. */
function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/support/phone-setup.ts'],
  };
}

module.exports = {
  // The first render of a test file transforms the whole app.
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
