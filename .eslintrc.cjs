const appFolders = (...names) => names.map(name => `./app/src/${name}`);
const TESTS = ['**/*.test.js', 'test/**'];

// Imports run one way: screens → components and hooks → store → db and api → core; server → core.
const importZones = [
  { target: './core', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app', from: './server' },
  { target: ['./core', './app', './server'], from: ['./dev', './test', './bench'] },
  { target: appFolders('db', 'api', 'i18n', 'format', 'theme'), from: appFolders('store') },
  {
    target: appFolders('db', 'api', 'i18n', 'format', 'theme', 'store'),
    from: appFolders('hooks', 'components', 'screens', 'navigation'),
  },
  { target: appFolders('hooks', 'components'), from: appFolders('screens', 'navigation') },
  {
    target: ['./app/App.js', './app/src/*.js', './app/src/!(native)/**'],
    from: './app/src/native',
    message: 'Only an entry imports native/; everything else gets it through services.',
  },
];

const missingOnHermes = 'Hermes lacks this, though a browser has it.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  ignorePatterns: ['app/android', 'app/ios', '.cache', 'test-results', '!.eslintrc.cjs'],
  env: { es2022: true },
  parserOptions: {
    ecmaVersion: 'latest',
    requireConfigFile: false,
    babelOptions: { configFile: false, parserOpts: { plugins: ['jsx'] } },
  },
  rules: {
    curly: 'off',
    eqeqeq: ['error', 'always', { null: 'ignore' }],
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
  },
  overrides: [
    {
      files: ['app/**/*.js', 'core/**/*.js'],
      excludedFiles: TESTS,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'WebAssembly', 'Buffer'].map(name => ({
            name,
            message: missingOnHermes,
          })),
          { name: '__DEV__', message: 'An entry hands stand-ins in; no flag selects them.' },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { property: 'throwIfAborted' },
            { object: 'AbortSignal' },
            ...[
              'ListFormat',
              'RelativeTimeFormat',
              'DurationFormat',
              'Locale',
              'Segmenter',
              'DisplayNames',
            ].map(property => ({ object: 'Intl', property })),
          ].map(rule => ({ ...rule, message: missingOnHermes })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
            message: 'VoiceOver can adjust only accessibilityRole="adjustable".',
          },
          {
            selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
            message: 'Outside <Text>, even a space is an error on a phone.',
          },
          {
            selector: 'ImportSpecifier[imported.name="StatusBar"]',
            message: "It does nothing from iOS 27. Use the screen's statusBarStyle option.",
          },
          {
            selector: 'Property[key.name="freezeOnBlur"]',
            // Its DelayedFreeze resets on a timer, which a second switch cancels.
            message: 'After quick switches, react-native-screens 4.31 can stay on the wrong tab.',
          },
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: ['title', 'label', 'message', 'hint', 'detail', 'placeholder', 'aria-label'],
            },
            callees: { exclude: ['t', 'format\\.\\w+', 'navigate', 'includes', 'startsWith'] },
          },
        ],
      },
    },
    { files: ['server/**', 'dev/**', 'bench/**', '*.cjs', ...TESTS], env: { node: true } },
    { files: ['dev/**', 'bench/**', 'test/**'], env: { browser: true } },
    {
      files: ['**/*.test.js'],
      env: { jest: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
    // A test beside its code may also use the root's test tools.
    ...['app', 'core', 'dev'].map(workspace => ({
      files: [`${workspace}/**/*.test.js`],
      rules: {
        'import/no-extraneous-dependencies': [
          'error',
          { packageDir: [__dirname, `${__dirname}/${workspace}`] },
        ],
      },
    })),
  ],
};
