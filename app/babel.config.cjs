module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin; the worklets plugin must stay last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
