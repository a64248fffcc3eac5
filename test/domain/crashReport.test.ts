import { createCrashReport } from '../../src/domain/crashReport';

const APP_DETAILS = { appVersion: '1.0.0', platform: 'ios' };

function createError(message: string, frames: string[]): Error {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return error;
}

test('a report has the error type, stack, version and platform, and nothing else', () => {
  const error = createError('secret', ['save (address at index.android.bundle:1:2045)']);

  expect(createCrashReport(error, APP_DETAILS)).toEqual({
    errorType: 'TypeError',
    stack: 'at save (index.android.bundle:1:2045)',
    ...APP_DETAILS,
  });
});

test.each([
  ['save (address at /var/containers/0A1B/ClearTurn.app/main.jsbundle:1:9)', 'main.jsbundle'],
  ['save (/Users/Amrit Kaur/app (copy)/store.ts:1:9)', 'store.ts'],
  ['save (C:\\Users\\amrit\\store.ts:1:9)', 'store.ts'],
  ['save (http://localhost:8081/index.bundle?root=/Users/amrit:1:9)', 'index.bundle'],
])('only the file name of "%s" remains', (frame, fileName) => {
  expect(createCrashReport(createError('', [frame]), APP_DETAILS).stack).toBe(
    `at save (${fileName}:1:9)`,
  );
});

test('a frame with no function name is anonymous, and a native frame is dropped', () => {
  const error = createError('', ['/home/amrit/store.ts:3:4', 'forEach (native)']);

  expect(createCrashReport(error, APP_DETAILS).stack).toBe('at anonymous (store.ts:3:4)');
});

test('a message line in the format of a frame is removed', () => {
  const error = createError('bad input\n    at secret (secret:1:2)', ['save (main.jsbundle:1:9)']);

  expect(createCrashReport(error, APP_DETAILS).stack).toBe('at save (main.jsbundle:1:9)');
});

test('a name that is not an identifier is replaced', () => {
  const error = Object.assign(new Error(), { name: 'Test on 2027-01-11' });

  expect(createCrashReport(error, APP_DETAILS).errorType).toBe('Error');
});

test.each([['secret'], [{ name: 'secret' }], [null]])('a thrown %j reveals nothing', (value) => {
  expect(createCrashReport(value, APP_DETAILS)).toMatchObject({ errorType: 'NonError', stack: '' });
});

test('a stack overflow is cut to 50 frames', () => {
  const error = createError('', Array(1000).fill('recurse (main.jsbundle:1:9)'));

  expect(createCrashReport(error, APP_DETAILS).stack.split('\n')).toHaveLength(50);
});
