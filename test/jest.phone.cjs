const path = require('node:path');

// Libraries that ship Flow, TypeScript or ES modules, as Metro lets them.
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@formatjs',
  '@gorhom',
  '@invertase',
  '@kingstinct',
  '@op-engineering',
  '@react-navigation',
  '@reduxjs',
  'd3-[^/]+',
  'fit-file-parser',
  'immer',
  'internmap',
  'lucide-react-native',
  'nanoid',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const project = (platform, other, testMatch) => ({
  displayName: platform,
  rootDir: path.resolve(__dirname, '..'),
  roots: ['app', 'test'],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('../app/babel.config.cjs') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  testMatch: testMatch.map(pattern => `<rootDir>/app/${pattern}`),
  testPathIgnorePatterns: ['/node_modules/', `\\.${other}\\.test\\.js$`],
  clearMocks: true,
});

// The entry and the adapters run as both platforms, unless a test's name ends in one of them.
const ON_BOTH = ['*.test.js', 'src/{native,widget}/**/*.test.js'];

module.exports = {
  testTimeout: 60000,
  projects: [
    project('ios', 'android', [...ON_BOTH, 'src/{components,screens,hooks}/**/*.test.js']),
    project('android', 'ios', ON_BOTH),
  ],
};
