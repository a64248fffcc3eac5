import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createIosLocales } from '../../plugins/iosLocales';

let localesDirectory: string;

function writeNativeTexts(language: string, microphonePermission: string): void {
  mkdirSync(join(localesDirectory, language));
  writeFileSync(
    join(localesDirectory, language, 'native.json'),
    JSON.stringify({ microphonePermission }),
  );
}

beforeEach(() => {
  localesDirectory = mkdtempSync(join(tmpdir(), 'clearturn-locales-'));
});

afterEach(() => rmSync(localesDirectory, { recursive: true }));

test("languages that have a native.json get Apple's locale codes", () => {
  ['en', 'pa', 'zh', 'yue', 'tl', 'pt'].forEach((language) => writeNativeTexts(language, 'Text'));

  expect(Object.keys(createIosLocales(localesDirectory, 'ClearTurn'))).toEqual([
    'en',
    'pa',
    'zh-Hans',
    'yue-Hant',
    'zh-HK',
    'fil',
    'pt-BR',
  ]);
});

test('a locale has the app name and escaped permission texts', () => {
  writeNativeTexts('fr', 'Dites "à gauche".');

  expect(createIosLocales(localesDirectory, 'ClearTurn').fr?.ios).toEqual({
    CFBundleDisplayName: 'ClearTurn',
    NSMicrophoneUsageDescription: 'Dites \\"à gauche\\".',
    NSSpeechRecognitionUsageDescription: 'Dites \\"à gauche\\".',
  });
});

test('an empty text is an error that names the file and the key', () => {
  writeNativeTexts('ko', '');

  expect(() => createIosLocales(localesDirectory, 'ClearTurn')).toThrow(
    /ko.native\.json.*microphonePermission/,
  );
});
