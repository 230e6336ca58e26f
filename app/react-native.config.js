const { firebaseFiles } = require('./plugins/firebaseFiles');

// Firebase links itself into every build unless told otherwise, and it cannot work without its files.
const firebase = {
  platforms: { ...(!firebaseFiles.android && { android: null }), ...(!firebaseFiles.ios && { ios: null }) },
};

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
};
