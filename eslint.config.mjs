import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const barrelImports = ['lucide-react-native', '@expo-google-fonts/dm-sans', 'date-fns'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the subpath: Metro bundles every module of a barrel.',
  }),
);
const developmentImports = {
  regex: '(^|/)(dev|test|testSupport|bench)/|^@tidystamp/dev-',
  message: 'Production code imports no development or test code.',
};
const firebaseImports = {
  regex: '^@?firebase(-admin|-functions)?(/|$)',
  message: 'Only services import Firebase.',
};
const reactImports = { regex: '^(react|expo)(-|/|$)', message: 'domain imports no React.' };
const serviceImports = {
  regex: '/services/',
  allowTypeImports: true,
  message: 'Screens and components reach services through hooks.',
};
const screenImports = { regex: '/screens/', message: 'Only navigation imports screens.' };
const viewImports = {
  regex: '/(screens|components|hooks|navigation)/',
  message: 'Services import no screen, component or hook.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*', '**/testSupport/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: barrelImports, patterns: [developmentImports, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['**/build/', '**/.expo/'] },
  javascript.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.test.*', '**/testSupport/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['dev/{manager,companion}/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['{apps,packages,functions}/**/*.{ts,tsx}'], []),
  restrictImports(['packages/domain/**/*.ts'], [firebaseImports, reactImports]),
  restrictImports(['packages/ui/**/*.{ts,tsx}'], [firebaseImports]),
  restrictImports(
    ['apps/*/src/{screens,components,navigation}/**/*.{ts,tsx}'],
    [firebaseImports, serviceImports],
  ),
  restrictImports(['apps/*/src/hooks/**/*.{ts,tsx}'], [firebaseImports, screenImports]),
  restrictImports(['apps/*/src/services/**/*.ts'], [viewImports]),
);
