/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (file) => (existsSync(path.join(__dirname, '..', file)) ? `./${file}` : undefined);

/** Crash reports are built into the app for each platform whose Firebase file lies in the app's folder. */
exports.firebaseFiles = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
};
