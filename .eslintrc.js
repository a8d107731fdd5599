const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'jest.setup.js'];

/** Forbids files in `target` from importing any of `sources`. */
function restrictImports(target, sources) {
  return { target, from: sources.map(source => `./src/${source}`) };
}

const VIEW_DIRECTORIES = ['screens', 'components', 'navigation'];
const REACT_DIRECTORIES = [...VIEW_DIRECTORIES, 'hooks', 'context'];

const LAYER_ZONES = [
  restrictImports('./src/domain', [
    ...REACT_DIRECTORIES,
    'services',
    'modules',
  ]),
  restrictImports('./src/modules', [...REACT_DIRECTORIES, 'services']),
  restrictImports('./src/services', REACT_DIRECTORIES),
  restrictImports(['./src/hooks', './src/context'], ['screens']),
  restrictImports('./src/components', ['screens']),
  {
    target: ['./App.tsx', './src/!(modules)/**/*', './src/modules/*'],
    from: './src/modules/phone',
    message: 'Only index.js imports the phone adapters.',
  },
  {
    target: ['./App.tsx', './index.js', './src', './native'],
    from: ['./dev', './e2e'],
    message: 'Phone code must work with dev/ and e2e/ deleted.',
  },
];

const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'dev/data/', 'coverage/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'native/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
        'no-console': 'error',
        'no-restricted-globals': ['error', ...DOM_GLOBALS, ...NETWORK_GLOBALS],
        'no-restricted-imports': ['error', 'react-native-web', 'react-dom'],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'Phone code has no web branch.',
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/domain/**', 'src/services/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*'] },
        ],
      },
    },
    {
      files: ['*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'The bundler swaps no files.' },
        ],
      },
    },
    { files: ['dev/**', ...TEST_FILES], env: { node: true } },
    { files: ['jest.setup.js'], env: { jest: true } },
  ],
};
