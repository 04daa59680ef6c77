import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { MISSING_IN_HERMES } from './test/support/missingInHermes.js';

const devCode = { regex: '(^|/)dev/', message: 'Stand-ins are handed in by the dev entry.' };
const wholeLibraries = {
  regex: '^(@fortawesome/free-solid-svg-icons|date-fns|date-fns/locale)$',
  message: 'Import one icon or function by its own path: the bundler ships all that is imported.',
};
const layers = (...names) => ({
  regex: `^(#|(\\.\\./)+)(${names.join('|')})/`,
  message: 'Imports run one way: screens, hooks, repositories, sync.',
});
const packages = (...names) => ({
  regex: `^(${names.join('|')})([-/].*)?$`,
  message: 'This layer is handed what it needs.',
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [devCode, wholeLibraries, ...patterns] }],
  },
});

const missingOnPhones = [
  ...MISSING_IN_HERMES.arrayMethods.map((property) => ({ property })),
  ...Object.entries(MISSING_IN_HERMES.statics).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
].map((builtIn) => ({ ...builtIn, message: 'Hermes, the phones’ engine, does not have it.' }));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/build', 'test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.{js,cjs}', '{bench,dev,e2e,functions,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', '{src,domain}/**'],
    rules: { 'no-restricted-properties': ['error', ...missingOnPhones] },
  },
  forbid(['index.js', 'src/**', 'functions/**']),
  forbid(['domain/**'], packages('react', 'expo', 'firebase'), layers('[a-z0-9]+/src', 'src')),
  forbid(
    ['src/screens/**', 'src/components/**', 'src/navigation/**'],
    layers('repositories', 'sync', 'services'),
    packages('firebase'),
  ),
  forbid(['src/hooks/**'], layers('screens')),
  forbid(['src/repositories/**'], layers('screens', 'components', 'hooks'), packages('react')),
  forbid(
    ['src/sync/**'],
    layers('screens', 'components', 'hooks', 'repositories', 'services'),
    packages('react', 'expo', 'firebase'),
  ),
]);
