// Stands in for native code that the presets leave out. Storage, network and notifications are not faked here
// but for each phone, by `createPhone`: these only let the app's imports of them load.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The real bottom sheet renders in tests, and Reanimated has this to say about each of its hooks.
const { warn } = console;
console.warn = (...args) =>
  String(args[0]).includes('Dependencies should only be used on the web') || warn(...args);
