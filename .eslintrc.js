const PHONE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@sayem314/*',
  '*react-native-fast-image',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-vision-camera*',
];
const REACT = ['react', 'react-native', 'react-native-*', 'zustand'];

const folders = (...names) =>
  names.flatMap(name => [`./**/${name}/**`, `../**/${name}/**`]);

const UNSHIPPED = folders('dev', 'test', 'e2e', 'scripts');
const PHONE = [...PHONE_LIBRARIES, ...folders('native')];
const VIEWS = folders('screens', 'components', 'navigation', 'touch');

const forbid = (files, ...groups) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...UNSHIPPED, ...groups.flat()],
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'build/', 'test-results/', '!.*.js'],
  overrides: [
    forbid(['index.js', 'src/native/**']),
    {...forbid(['App.tsx', 'src/**'], PHONE), excludedFiles: 'src/native/**'},
    forbid(
      ['src/{components,hooks,seating,touch,wording}/**'],
      PHONE,
      folders('screens'),
    ),
    forbid(['src/state/**'], PHONE, VIEWS),
    forbid(['src/services/**'], PHONE, VIEWS, REACT, folders('state')),
    forbid(['src/game/**'], PHONE, VIEWS, REACT, folders('state', 'services')),
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {files: ['test/**'], env: {jest: true, node: true, es2021: true}},
    {files: ['e2e/**'], env: {browser: true, node: true, es2021: true}},
  ],
};
