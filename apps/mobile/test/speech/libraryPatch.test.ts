import { readFileSync } from 'node:fs';
import path from 'node:path';

const libraryDirectory = path.dirname(require.resolve('expo-speech-recognition/package.json'));

function readSource(relativePath) {
  return readFileSync(path.join(libraryDirectory, relativePath), 'utf8');
}

it('makes the installed iOS recogniser refuse a locale without on-device support', () => {
  expect(readSource('ios/ExpoSpeechRecognizer.swift').replace(/\s+/g, ' ')).toContain(
    'guard let recognizer, recognizer.isAvailable, !options.requiresOnDeviceRecognition || recognizer.supportsOnDeviceRecognition else { errorHandler(',
  );
});

it('keeps the installed Android recogniser from logging transcripts', () => {
  const source = readSource('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt');
  expect(source.match(/\bLog\.\w+\(.*/g)).toEqual([expect.stringContaining('Found service for package')]);
});
