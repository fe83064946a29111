const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each layer may import only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'context', 'store', 'storage', 'domain'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const platformBranchRules = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Pass stand-ins from dev/ instead.' },
  { selector: 'Literal[value="web"]', message: 'Pass browser stand-ins from dev/ instead.' },
];
const colorLiteralRule = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/]',
  message: 'Use a token from src/theme.',
};
const impureCallRules = [
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Math"][property.name="random"]',
].map((selector) => ({ selector, message: 'Take the time and random numbers from Services.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./index.ts', './src'], from: ['./dev', './test'] }, ...layerZones] },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import single modules, such as date-fns/format.' },
        { name: '@expo/vector-icons', message: 'Use the Icon component.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...platformBranchRules,
        colorLiteralRule,
        ...impureCallRules,
      ],
    },
  },
  {
    files: ['src/theme/**', 'src/services/**'],
    rules: { 'no-restricted-syntax': ['error', ...platformBranchRules] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: ['date-fns'], patterns: ['react*', 'expo*'] }],
    },
  },
]);
