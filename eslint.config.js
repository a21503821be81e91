const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only src/services imports firebase.' };
const REACT = { regex: '^(react|expo)', message: 'This layer must run without React or Expo.' };
const SERVER = { regex: '^firebase-(admin|functions)', message: 'Only functions/ imports this.' };

/** Matches an aliased or a relative import of any of `directories`. */
function createDirectoryPattern(directories) {
  return {
    regex: `^(@/?|(\\.\\./)+(src/)?)(${directories.join('|')})/`,
    message: 'Imports run one way. See docs/architecture.md.',
  };
}

function restrictImports(files, directories, packagePatterns) {
  const patterns = [createDirectoryPattern(directories), ...packagePatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const OUTSIDE_APP = ['dev', 'tests', 'functions'];
const USER_INTERFACE = ['screens', 'navigation', 'components'];
const APP_STATE = ['hooks', 'contexts'];
const APP_SOURCE = { regex: '^(@/|(\\.\\./)+src/)', message: 'This layer cannot import src/.' };

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'functions/lib', 'dev/.data', '**/.expo', 'test-results'] },
  expoConfig,
  {
    rules: {
      // TypeScript and the bundlers resolve every import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'src/**'], OUTSIDE_APP, [FIREBASE, SERVER]),
  restrictImports(['src/components/**'], [...OUTSIDE_APP, 'screens'], [FIREBASE, SERVER]),
  restrictImports(
    ['src/{hooks,contexts}/**'],
    [...OUTSIDE_APP, ...USER_INTERFACE],
    [FIREBASE, SERVER],
  ),
  restrictImports(
    ['src/{offline,device,theme}/**'],
    [...OUTSIDE_APP, ...USER_INTERFACE, ...APP_STATE],
    [FIREBASE, SERVER],
  ),
  restrictImports(['src/services/**'], [...OUTSIDE_APP, ...USER_INTERFACE, ...APP_STATE], [SERVER]),
  restrictImports(['domain/**'], OUTSIDE_APP, [APP_SOURCE, FIREBASE, REACT, SERVER]),
  restrictImports(['functions/src/**'], ['dev', 'tests'], [APP_SOURCE, FIREBASE, REACT]),
  restrictImports(['dev/**'], ['tests'], []),
]);
