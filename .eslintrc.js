const INTL_APIS_MISSING_IN_HERMES = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'api.generated.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                message:
                  'Import lucide-react-native/icons/<name>: the package index adds 1.9 MB to the bundle.',
              },
            ],
            patterns: [
              {
                group: ['**/dev/**', '**/test/**'],
                message: 'Production source must not import dev/ or test/.',
              },
              {
                group: ['../**/native', '../**/native/**'],
                message: 'Only index.js may import src/native.',
              },
            ],
          },
        ],
        'no-restricted-properties': [
          'error',
          ...INTL_APIS_MISSING_IN_HERMES.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
          {
            property: 'formatToParts',
            message: 'Hermes implements it only in part on iOS.',
          },
        ],
      },
    },
  ],
};
