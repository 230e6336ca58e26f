// Everything that someone who follows a link does not need, as one file for the browser to load later.
export { AddByCodeScreen } from './AddByCodeScreen';
export { EditorScreen } from './EditorScreen';
export { LibraryScreen } from './LibraryScreen';
export { SettingsScreen } from './SettingsScreen';
