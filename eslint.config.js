import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

// A layer may import from its own row and from the rows below it.
const LAYERS = [
  ['Routes'],
  ['Screens'],
  ['Modules'],
  ['Components'],
  ['Hooks', 'Contexts'],
  ['Services'],
  ['Constants', 'Types', 'Utils'],
];

const importRules = (files, above, extra = []) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^@(${above.join('|') || 'none'})/`, message: 'Imports run down the layers.' },
          {
            regex: `^(\\.\\./)+(${LAYERS.flat().join('|')})/`,
            caseSensitive: true,
            message: 'Use the alias, so that the layer rule can see this import.',
          },
          ...extra,
        ],
      },
    ],
  },
});

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'test-results/'] },
  js.configs.recommended,
  ts.configs.strict,
  { languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro and Babel load their configuration as CommonJS, and Jest mocks load lazily.
    files: ['app/*.js', 'app/tests/**', 'app/**/*.test.*'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  LAYERS.map((row, depth) =>
    importRules(
      row.map((folder) => `app/${folder}/**`),
      LAYERS.slice(0, depth).flat(),
    ),
  ),
  importRules(['app/Modules/*/**'], LAYERS.slice(0, 3).flat(), [
    { regex: '^\\.\\./', message: 'A module imports no other module.' },
  ]),
);
