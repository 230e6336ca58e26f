const { withAppDelegate } = require('expo/config-plugins');

const START = 'FirebaseApp.configure()';
const LAUNCH = /^( *)return super\.application\(application, didFinishLaunchingWithOptions/m;

/** Firebase's own plugin looks for a line that Expo's AppDelegate no longer has, and then starts nothing. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes(START)) return project;
    if (!LAUNCH.test(contents)) throw new Error(`AppDelegate.swift has no place for ${START}`);
    project.modResults.contents = contents.replace(LAUNCH, `$1${START}\n$&`);
    return project;
  });
