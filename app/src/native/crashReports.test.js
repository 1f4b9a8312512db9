import { getApps, recordError } from '../../../test/fakes/firebase.js';
import { startCrashReports } from './crashReports.js';

jest.mock('@react-native-firebase/app', () => require('../../../test/fakes/firebase.js'));
jest.mock('@react-native-firebase/crashlytics', () => require('../../../test/fakes/firebase.js'));

const telltale = () => new RangeError('Sunday ride\n    at Lake Annecy (heart rate 171)');

function expectOnlyKindAndPlace(report) {
  expect(report.message).toBe('RangeError');
  expect(report.stack).toContain('at telltale');
  expect(report.stack).not.toMatch(/Sunday|Annecy|heart/);
}

beforeEach(() => getApps.mockReturnValue([{ name: '[DEFAULT]' }]));

test('a report says what failed and where, and quotes no data', () => {
  startCrashReports().record(telltale());
  expectOnlyKindAndPlace(recordError.mock.lastCall[1]);
});

test('so does the report of an uncaught error', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  startCrashReports();
  ErrorUtils.reportFatalError(telltale());
  const [report, isFatal] = crashlyticsHandler.mock.lastCall;
  expectOnlyKindAndPlace(report);
  expect(isFatal).toBe(true);
});

test('a failure to report is ignored, whatever was thrown', () => {
  recordError.mockImplementationOnce(() => {
    throw new Error('No native module');
  });
  const { record } = startCrashReports();
  expect(() => [telltale(), null, 'text'].forEach(record)).not.toThrow();
});

test('a build without Firebase’s files reports nothing', () => {
  getApps.mockReturnValue([]);
  startCrashReports().record(telltale());
  expect(recordError).not.toHaveBeenCalled();
});
