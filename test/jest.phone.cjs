const path = require('node:path');

const project = (platform, other, testMatch) => ({
  displayName: platform,
  rootDir: path.resolve(__dirname, '..'),
  roots: ['app', 'test'],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: require.resolve('../app/babel.config.cjs'),
        // Metro does this itself.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  // Metro compiles every library, so they may ship Flow, TypeScript or ES modules.
  transformIgnorePatterns: ['node_modules/(@babel|react|react-test-renderer|sql\\.js)/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/fakes/setup.js'],
  testMatch: testMatch.map(pattern => `<rootDir>/app/${pattern}`),
  testPathIgnorePatterns: ['/node_modules/', `\\.${other}\\.test\\.js$`],
  clearMocks: true,
});

// The entry and the adapters run as both platforms, unless a test's name ends in one of them.
const ON_BOTH = ['*.test.js', 'src/{native,widget}/**/*.test.js'];

module.exports = {
  // With an empty cache, an entry's test compiles the whole app as it runs.
  testTimeout: 600_000,
  projects: [
    project('ios', 'android', [
      ...ON_BOTH,
      'src/{components,screens,hooks,navigation}/**/*.test.js',
    ]),
    project('android', 'ios', ON_BOTH),
  ],
};
