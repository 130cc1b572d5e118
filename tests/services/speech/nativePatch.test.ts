import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const PACKAGE_DIRECTORY = dirname(require.resolve('expo-speech-recognition/package.json'));

function readPackageFile(path: string): string {
  return readFileSync(join(PACKAGE_DIRECTORY, path), 'utf8');
}

describe('the installed expo-speech-recognition', () => {
  it('fails on iOS before it prepares a request for a language that needs a server', () => {
    const source = readPackageFile('ios/ExpoSpeechRecognizer.swift');
    const sourceBeforeRequest = source.slice(0, source.indexOf('Self.prepareRequest('));

    expect(sourceBeforeRequest).toMatch(
      /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]+return\s+\}/,
    );
  });

  it('does not write recognition messages to logcat on Android', () => {
    const source = readPackageFile(
      'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    );

    expect(source).toMatch(/private fun log\(message: String\) \{\s+\/\/.*\s+\}/);
  });
});
