const OUTSIDE_THE_APP = ['dev', 'test', 'tools', 'bench', 'packs'];
const ABOVE_COMPONENTS = ['screen', 'navigators'];
const ABOVE_STATE = [...ABOVE_COMPONENTS, 'routes', 'component', 'hooks'];
const ABOVE_CORE = [
  ...ABOVE_STATE,
  'redux',
  'device',
  'configs',
  'constant',
  'localization',
];

const layer = (files, folders, packages = []) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            message:
              'Import lucide-react-native/icons/NAME: all of it is 2 MB.',
          },
        ],
        patterns: [
          {
            group: [
              ...[...OUTSIDE_THE_APP, ...folders].flatMap(folder =>
                ['./', '../', '../../', '../../../', '../../../../'].map(
                  up => up + folder,
                ),
              ),
              ...packages,
            ],
            message:
              'Imports point one way: screen, component and hooks, redux and device, core.',
          },
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/packs/', '/dist/', '/android/', '/ios/', '/vendor/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    layer(['App.tsx', 'src/**'], []),
    layer(['src/component/**', 'src/hooks/**'], ABOVE_COMPONENTS),
    layer(['src/redux/**', 'src/device/**'], ABOVE_STATE),
    layer(['src/core/**'], ABOVE_CORE, [
      'react',
      'react-*',
      '@react-*',
      '@tanstack/react-*',
    ]),
    {files: ['src/**'], rules: {'no-console': 'error'}},
    // Packed binary formats are read and written with bit operations.
    {
      files: ['src/core/**', 'tools/**', 'bench/**', 'dev/**', 'test/**'],
      rules: {'no-bitwise': 'off'},
    },
  ],
};
