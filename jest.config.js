const { availableParallelism } = require('node:os');

const ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@(domain|dev|tests)/(.*)$': '<rootDir>/$1/$2',
};
const SHARED = {
  moduleNameMapper: ALIASES,
  roots: ['src', 'domain', 'functions/src', 'dev', 'tests'].map((name) => `<rootDir>/${name}`),
};

/** Packages that ship only ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@formatjs',
  'standard-navigation',
  'react-error-boundary',
  '@hookform',
];

function createNodeProject(displayName, testPatterns) {
  const presets = [['@babel/preset-env', { targets: { node: '20' } }], '@babel/preset-typescript'];
  return {
    ...SHARED,
    displayName,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: { '\\.ts$': ['babel-jest', { configFile: false, presets }] },
  };
}

function createPhoneProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', platform },
    // Jest runs CommonJS, so `import()` must become `require`.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...preset,
    displayName: platform,
    ...SHARED,
    moduleNameMapper: { ...preset.moduleNameMapper, ...ALIASES },
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    testMatch: ['<rootDir>/{src,tests/phone}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/cleanup.ts', '<rootDir>/tests/phone/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 90_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createNodeProject('node', ['{domain,functions/src,dev,tests/properties}/**/*.test.ts']),
    createNodeProject('rules', ['tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['tests/functions/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
