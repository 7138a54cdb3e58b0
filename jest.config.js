const commonOptions = { modulePathIgnorePatterns: ['<rootDir>/build/'] };

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
};

/** Packages that ship untranspiled or ESM-only code. Each entry matches a name prefix. */
const transpiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@sentry',
  '@shopify/flash-list',
  'color',
  'copy-anything',
  'is-what',
  'lucide-react-native',
  'standard-navigation',
  'superjson',
];

function createComponentProject(platform) {
  const babelOptions = { caller: { name: 'metro', bundler: 'metro', platform } };
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{apps,packages}/**/*.test.tsx'],
    transform: { '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`node_modules/(?!${transpiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpComponentTests.ts'],
  };
}

module.exports = {
  // React Native loads modules lazily, so a first test also waits for their transformation.
  testTimeout: 300_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{apps,packages,functions,dev,scripts}/**/*.test.ts'],
    },
    createComponentProject('ios'),
    createComponentProject('android'),
    {
      ...nodeOptions,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{rules,functions,services}/**/*.test.ts'],
    },
    { ...nodeOptions, displayName: 'indexes', testMatch: ['<rootDir>/test/indexes/*.test.ts'] },
  ],
};
