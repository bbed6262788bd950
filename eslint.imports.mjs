// The import rules that ARCHITECTURE.md describes.

const APP = ['./src', './App.tsx', './index.js'];
const VIEWS = ['./src/screens', './src/components', './src/navigation', './src/map'];

const MAP_LIBRARY = {
  group: ['react-native-maps'],
  message: 'Only src/map imports the map library.',
};

const DEVICE_LIBRARIES = {
  group: [
    'axios',
    'react-native-keychain',
    'react-native-legal',
    'react-native-share',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
  ],
  message: 'Only src/services imports device and network libraries.',
};

const SERVICE_IMPLEMENTATIONS = {
  regex: '/services/.+',
  message: 'Import interfaces from src/services. Only entry points construct implementations.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const ZONES = [
  { target: APP, from: ['./server', './gateway', './dev', './bench', './__tests__'] },
  { target: './server/src', from: ['./src', './gateway', './dev', './bench'] },
  { target: './gateway/src', from: ['./src', './server', './dev', './bench'] },
  { target: './contract/src', from: ['./src', './server', './gateway', './dev', './bench'] },
  { target: './src/services', from: ['./src/stores', './src/hooks', ...VIEWS] },
  { target: './src/stores', from: ['./src/hooks', ...VIEWS] },
  { target: './src/utils', from: ['./src/stores', './src/hooks', ...VIEWS] },
  {
    target: ['./src/components', './src/map'],
    from: ['./src/stores', './src/hooks', './src/services', './src/screens', './src/navigation'],
    message: 'Components take props.',
  },
  { target: './src/screens', from: './src/services', message: 'Screens use hooks and stores.' },
];

export const importRules = [
  {
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: ZONES }],
    },
  },
  {
    files: ['App.tsx', 'index.js', 'src/**', '{contract,server,gateway}/src/**'],
    rules: {
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import-x/no-relative-packages': 'error',
    },
  },
  {
    files: ['dev/**', 'bench/**', '__tests__/**'],
    rules: { 'import-x/no-extraneous-dependencies': 'error' },
  },
  restrictImports(
    ['contract/src/**'],
    [{ regex: '^(?!valibot$|\\.)', message: 'The contract imports only valibot.' }],
  ),
  restrictImports(
    ['server/src/*/**'],
    [{ regex: '^\\.\\./[^./]+/.+', message: 'Import another topic through its index.ts.' }],
  ),
  restrictImports(['App.tsx', 'src/**'], [MAP_LIBRARY, DEVICE_LIBRARIES, SERVICE_IMPLEMENTATIONS]),
  restrictImports(['src/map/**'], [DEVICE_LIBRARIES, SERVICE_IMPLEMENTATIONS]),
  restrictImports(['src/services/**'], [MAP_LIBRARY]),
];
