module.exports = {
  dependencies: {
    // Its build phase fails without GoogleService-Info.plist. ios/scripts/configure-firebase.sh replaces it.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
    // Sign in with Apple is offered only on iOS.
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
  },
};
