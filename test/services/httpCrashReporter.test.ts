import { createCrashReport } from '../../src/domain/crashReport';
import { createHttpCrashReporter } from '../../src/services/httpCrashReporter';

const REPORT_URL = 'https://crashes.invalid/reports';
const APP_DETAILS = { appVersion: '1.0.0', platform: 'android' };
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response());
});

test('a report is posted as JSON without cookies', () => {
  const error = new RangeError('secret');
  createHttpCrashReporter(REPORT_URL, APP_DETAILS).reportError(error);

  expect(fetchMock).toHaveBeenCalledWith(REPORT_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    credentials: 'omit',
    body: JSON.stringify(createCrashReport(error, APP_DETAILS)),
  });
});

test.each([null, '', 'http://crashes.invalid', 'https://'])('%j sends nothing', (reportUrl) => {
  createHttpCrashReporter(reportUrl, APP_DETAILS).reportError(new Error());

  expect(fetchMock).not.toHaveBeenCalled();
});

test('a repeated error is posted once', () => {
  const crashReporter = createHttpCrashReporter(REPORT_URL, APP_DETAILS);
  const error = new Error();
  [error, error, new TypeError()].forEach((thrown) => crashReporter.reportError(thrown));

  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('a network failure does not reach the caller', () => {
  fetchMock.mockImplementation(() => {
    throw new TypeError('Network request failed');
  });
  const crashReporter = createHttpCrashReporter(REPORT_URL, APP_DETAILS);

  expect(() => crashReporter.reportError(new Error())).not.toThrow();
});
