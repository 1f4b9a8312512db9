// Left to guess, it reads `a.b` while drawing for a callback that runs only where there is an `a`.
const reactCompiler = [
  'babel-plugin-react-compiler',
  { environment: { enableTreatFunctionDepsAsConditional: true } },
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The compiler must come first and the worklets last. zod needs the one between.
  plugins: [
    reactCompiler,
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
