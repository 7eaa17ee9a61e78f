const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'domain'];
const PLATFORM_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*', 'zustand'];

/** Imports run one way: a layer never imports one that stands before it in LAYERS. */
const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`frontend/${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, index + 1).join('|')})/`,
            message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
          },
          ...(layer === 'domain'
            ? [{ group: PLATFORM_PACKAGES, message: 'domain/ is pure TypeScript.' }]
            : []),
        ],
      },
    ],
  },
}));

const missingFromHermes = {
  selector:
    "MemberExpression[object.name='Intl'][property.name=/^(Segmenter|PluralRules|ListFormat|RelativeTimeFormat)$/]",
  message: "Hermes, the phone's engine, lacks this.",
};
const unicodeSetsFlag = { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' };
const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Every colour comes from the theme.',
};
const untranslatedText = {
  selector: 'JSXText[value=/[A-Za-z]{2}/]',
  message: 'Visible text comes from locales/.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', '**/expo-env.d.ts'] },
  expo,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...layerRules,
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'frontend/scripts/**', 'frontend/theme/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', missingFromHermes, unicodeSetsFlag, colourLiteral, untranslatedText],
    },
  },
]);
