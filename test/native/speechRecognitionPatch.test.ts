import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const packageDirectory = dirname(require.resolve('expo-speech-recognition/package.json'));

test('the installed iOS recognizer rejects a locale that has no on-device model', () => {
  const source = readFileSync(join(packageDirectory, 'ios/ExpoSpeechRecognizer.swift'), 'utf8');

  expect(source.replace(/\s+/g, ' ')).toContain(
    'guard let recognizer, recognizer.isAvailable, ' +
      '!options.requiresOnDeviceRecognition || recognizer.supportsOnDeviceRecognition ' +
      'else { errorHandler(RecognizerError.recognizerIsUnavailable)',
  );
});
