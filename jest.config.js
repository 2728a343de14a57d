/** Packages that ship only untranspiled modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  'standard-navigation',
  'rettime',
  'until-async',
  '@open-draft',
  'clipper2-ts',
];

function defineProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile/src', '<rootDir>/mobile/tests'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/mobile/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/mobile/tests/support/resetState.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      '^@fakes/(.*)$': '<rootDir>/dev/fakes/$1',
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})(?!.*/node_modules/)`,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // The first test of a file also loads, and on a cold cache compiles, the screens it visits.
  testTimeout: 600_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
