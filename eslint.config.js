const reactNativeConfig = require('@react-native/eslint-config/flat');
const {createTypeScriptImportResolver} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');

const TEST_FILES = ['**/__tests__/**'];
// Metro does not tree-shake, so a barrel import bundles the whole library.
const BARREL_IMPORTS = ['date-fns', 'lodash-es'].map(name => ({
  name,
  message: `Import one function, as in '${name}/<function>'.`,
}));

function restrictImports(files, restrictedGroups) {
  const patterns = [
    {group: ['**/dev/*', '@testing/*'], message: 'Shipped code cannot import dev or test code.'},
    {
      regex: '^(\\.\\./)+(src|core|features|navigation|shared)/',
      message: 'Import another layer through its alias.',
    },
    {
      group: restrictedGroups,
      message: 'Imports point from navigation to features (through index.ts), core and shared.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {paths: BARREL_IMPORTS, patterns}]},
  };
}

module.exports = [
  {ignores: ['android', 'ios', 'build', '.dev-state', 'server/.venv', 'src/core/api/generated.ts']},
  ...reactNativeConfig,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@(core|features|navigation|shared|testing)/',
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'react-native/no-raw-text': ['error', {skip: ['AppText', 'SvgText']}],
    },
  },
  restrictImports(['App.tsx', 'index.js', 'src/navigation/**'], ['@features/*/*']),
  restrictImports(['src/features/**'], ['@navigation/*', '@features/*/*', '../../*']),
  restrictImports(['src/core/**'], ['@navigation/*', '@features/*']),
  restrictImports(['src/shared/**'], ['@navigation/*', '@features/*', '@core/*']),
];
