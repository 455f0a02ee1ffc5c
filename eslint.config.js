// Source is linted with types; tests and tooling, which need no annotations, without.
const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const ts = require('typescript-eslint');

const UNTYPED = [
  '**/*.{js,mjs,cjs}',
  '**/{__tests__,__fixtures__}/**',
  'packages/client/src/testing/**',
  'packages/client/vite.config.mts',
  '{bench,e2e,tools}/**',
  '*.config.ts'
];
const WORKSPACES = ['shared', 'logic', 'client', 'studio', 'backend'];

/** Native libraries that only one module, their door, may import. */
const DOORS = {
  '@dr.pogodin/react-native-fs': 'data/files/**',
  'react-native-zip-archive': 'data/files/**',
  'react-native-mmkv': 'data/keyValue.ts',
  '@react-native-community/netinfo': 'lib/connection.ts',
  'react-native-config': 'lib/settings.ts',
  'react-native-video': 'components/VideoPlayer.tsx',
  'react-native-vision-camera': 'lib/camera/**',
  'react-native-permissions': 'lib/camera/**',
  'react-native-image-picker': 'lib/pickPhoto.ts',
  'react-native-share': 'lib/shareFile.ts'
};

/** Lets the source in `folder` import no workspace but those in `allowed`. */
function layer(
  folder,
  allowed,
  { patterns = [], paths = [], doors = [] } = {}
) {
  const others = WORKSPACES.filter((name) => !allowed.includes(name));
  const reachesAcross = {
    regex: `^(${others.join('|')})(/|$)|^(\\.\\./)+(packages/)?(${WORKSPACES.join('|')})/src`,
    message: `${folder} may import only these workspaces, by name: ${allowed.join(', ') || 'none'}.`
  };
  return {
    files: [`${folder}/src/**`],
    ignores: [...UNTYPED, ...doors],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths, patterns: [reachesAcross, ...patterns] }
      ]
    }
  };
}

const only = (names) => ({
  regex: `^(?!\\.|(${names.join('|')})$)`,
  message: `This package is pure: it imports only ${names.join(', ')}.`
});

module.exports = ts.config(
  {
    ignores: [
      '**/{node_modules,.cache,.yarn}/',
      '{data,dist,test-results}/',
      'packages/client/{android,ios,vendor}/'
    ]
  },
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  ts.configs.strict,
  {
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'packages/client/tsconfig.json',
          'packages/client/tsconfig.web.json'
        ],
        tsconfigRootDir: __dirname
      }
    },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 220 }],
      // The compiler's hook rules misfire on Reanimated's shared values.
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' }
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ]
    }
  },
  layer('packages/shared', [], { patterns: [only(['zod'])] }),
  layer('packages/logic', ['shared'], { patterns: [only(['shared'])] }),
  layer('packages/studio', ['shared', 'logic']),
  layer('backend', ['shared', 'logic']),
  layer('packages/client', ['shared', 'logic'], {
    patterns: [{ regex: '^node:', message: 'A phone has no Node.' }],
    paths: [
      ...Object.entries(DOORS).map(([name, door]) => ({
        name,
        message: `Go through ${door}.`
      })),
      {
        name: 'react-native',
        importNames: ['Alert', 'Dimensions', 'useWindowDimensions'],
        message: 'These mislead in the preview: use ask() and useSize().'
      }
    ],
    doors: Object.values(DOORS).map((door) => `packages/client/src/${door}`)
  }),
  {
    files: ['packages/logic/src/**'],
    ignores: UNTYPED,
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'fetch']
    }
  },
  {
    files: ['packages/client/src/**'],
    ignores: ['**/crashReports*'],
    rules: {
      'no-console': 'error',
      // The preview shows bare text in any view, and a phone reports an error.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement:not([openingElement.name.name=/Text$/]), JSXFragment) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone shows text only inside a Text.'
        }
      ]
    }
  },
  {
    // Indexing typed arrays in sample loops: a check per sample buys nothing.
    files: ['packages/studio/src/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' }
  },
  {
    files: UNTYPED,
    extends: [ts.configs.disableTypeChecked],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest, ...globals.browser }
    },
    rules: {
      'max-lines': ['error', { max: 350 }],
      // Playwright's fixtures call a parameter named `use`.
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off'
    }
  },
  prettier
);
