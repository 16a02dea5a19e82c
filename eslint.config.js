const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');

// A layer imports only from the layers after it.
const LAYERS = ['dev', 'app', 'components', 'hooks', 'store', 'services', 'utils', 'constants'];

function forbidImports(files, directories) {
  const group = directories.flatMap((name) => [`@/${name}/*`, `./${name}/*`, `../${name}/*`]);
  const patterns = [{ group, message: 'Imports go one way. See docs/architecture.md.' }];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['server', 'dist', '**/.expo', 'services/api/generated.ts'] },
  expoConfig,
  prettierConfig,
  {
    files: ['*.js', 'dev/*.js', 'tests/**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' },
    },
  },
  // TypeScript already checks these, and they parse every imported package.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  forbidImports(['*.{ts,tsx}', 'translation/**/*.ts'], ['dev']),
  ...LAYERS.slice(1).map((layer, index) =>
    forbidImports([`${layer}/**/*.{ts,tsx}`], LAYERS.slice(0, index + 1)),
  ),
  forbidImports(['components/ui/**/*.{ts,tsx}'], ['dev', 'app', 'store', 'services']),
]);
