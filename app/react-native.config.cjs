module.exports = {
  dependencies: {
    // Its build phase fails without GoogleService-Info.plist; ios/crashlytics.sh takes its place.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
