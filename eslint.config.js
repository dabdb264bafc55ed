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
  // Each level of folders in a module may climb to the module's root, and no further.
  ['*', '*/*', '*/*/*'].map((files, depth) =>
    importRules([`app/Modules/*/${files}`], LAYERS.slice(0, 3).flat(), [
      { regex: `^(\\.\\./){${depth + 1}}`, message: 'A module imports no other module.' },
    ]),
  ),
  {
    // The rules above see static imports only, so other kinds are allowed in one file.
    files: ['app/**/*.{ts,tsx}'],
    ignores: ['app/Routes/chunks.web.ts', 'app/tests/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression, TSImportType',
          message: 'Code is split in Routes/chunks only.',
        },
      ],
    },
  },
);
