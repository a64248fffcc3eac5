import {
  FATAL_ERROR_DELAY_MS,
  installGlobalErrorHandler,
} from '../../src/adapters/globalErrorHandler';

const originalHandler = ErrorUtils.getGlobalHandler();
const previousHandler = jest.fn();
const reportError = jest.fn();
const error = new Error('failure');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(previousHandler);
  installGlobalErrorHandler({ reportError });
});

afterAll(() => ErrorUtils.setGlobalHandler(originalHandler));

test('a non-fatal error is reported and passed on at once', () => {
  ErrorUtils.getGlobalHandler()(error, false);

  expect(reportError).toHaveBeenCalledWith(error);
  expect(previousHandler).toHaveBeenCalledWith(error, false);
});

test('a fatal error is passed on after the report has had time to leave', () => {
  ErrorUtils.getGlobalHandler()(error, true);
  expect(reportError).toHaveBeenCalledWith(error);
  expect(previousHandler).not.toHaveBeenCalled();

  jest.advanceTimersByTime(FATAL_ERROR_DELAY_MS);
  expect(previousHandler).toHaveBeenCalledWith(error, true);
});
