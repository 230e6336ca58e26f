import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { reportError, startCrashReports } from './crashes';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

function buildWith({ firebase }) {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (firebase && name === 'NativeRNFBTurboCrashlytics' ? {} : null));
}

afterEach(() => jest.restoreAllMocks());

test('a build without Firebase logs an error and leaves Crashlytics alone', () => {
  buildWith({ firebase: false });
  const error = new Error('lost');
  startCrashReports();
  reportError(error);
  expect(console.error).toHaveBeenCalledWith(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a build with Firebase starts Crashlytics and records whatever was thrown', () => {
  buildWith({ firebase: true });
  startCrashReports();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);

  const error = new Error('lost');
  reportError(error);
  reportError('plain text');
  expect(recordError.mock.calls).toEqual([
    ['crashlytics', error],
    ['crashlytics', new Error('plain text')],
  ]);
});
