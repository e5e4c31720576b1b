const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** The directories of src/. Each may import values only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'widget',
  'sync',
  'store',
  'services',
  'theme',
  'domain',
];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|tests|bench)(/|$)',
  message: 'Production code must not import development code; dev/index.ts hands stand-ins in.',
};
const FIREBASE_CLIENT_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only src/services/firebase/ imports the Firebase client SDK.',
};
const FIREBASE_SERVER_IMPORTS = {
  regex: '^firebase-(admin|functions)(/|$)',
  message: 'Only functions/ imports the Firebase server SDKs.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?(react|expo)([-/]|$)|nativewind)',
  message: 'src/domain/ and src/sync/ must run in plain Node, without React or Expo.',
};

/** A later config replaces the `patterns` of an earlier one for the files that both match. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function getLayerPatterns(layer) {
  const upwardImports = LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => ({
    regex: `^(\\.\\./)+(src/)?${upperLayer}/`,
    allowTypeImports: true,
    message: `src/${layer}/ may import only types from src/${upperLayer}/.`,
  }));
  const frameworkImports = ['domain', 'sync'].includes(layer) ? [FRAMEWORK_IMPORTS] : [];
  return [...upwardImports, ...frameworkImports, FIREBASE_SERVER_IMPORTS];
}

module.exports = defineConfig([
  globalIgnores(['**/{dist,lib,.expo}/', '{android,ios,coverage,test-results}/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package to repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // The rule protects Metro's inlining of variables, and this file runs in Node.
  { files: ['app.config.ts'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are objects of closures, so their methods do not depend on `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  restrictImports(['index.ts', 'App.tsx', '{src,functions/src}/**'], [FIREBASE_CLIENT_IMPORTS]),
  LAYERS.map((layer) =>
    restrictImports([`src/${layer}/**`], [...getLayerPatterns(layer), FIREBASE_CLIENT_IMPORTS]),
  ),
  restrictImports(['src/services/firebase/**'], getLayerPatterns('services')),
]);
