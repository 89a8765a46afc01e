module.exports = {
  dependencies: {
    // Its build phase fails without GoogleService-Info.plist. ios/scripts/configure-firebase.sh replaces it.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
    // Only iOS needs it, and on Android it would link Google's install-referrer library.
    'react-native-device-info': {platforms: {android: null}},
    // Sign in with Apple is offered only on iOS.
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
  },
};
