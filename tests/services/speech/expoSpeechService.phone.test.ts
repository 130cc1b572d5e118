import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import {
  createExpoSpeechService,
  MAX_EMPTY_SESSION_COUNT,
  RESTART_DELAY_MS,
} from '@/services/speech/expoSpeechService';
import { END_EVENT_TIMEOUT_MS } from '@/services/speech/runRecognitionSession';

import {
  emitEnd,
  emitError,
  emitFinalResult,
  emitInterimResult,
  ExpoSpeechRecognitionModule as nativeModule,
  recognitionEvents,
} from './mockRecognitionModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./mockRecognitionModule'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const service = createExpoSpeechService();

async function startDictation(contextualStrings: string[] = []) {
  const controller = new AbortController();
  let latestText = '';
  const endReason = service.runDictation({
    contextualStrings,
    stopSignal: controller.signal,
    onTextChange: (text) => (latestText = text),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { endReason, stop: () => controller.abort(), getText: () => latestText };
}

async function endSessionWithError(errorCode: Parameters<typeof emitError>[0]) {
  emitError(errorCode);
  emitEnd();
  await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);
}

function setAndroidApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setInstalledLocales(installedLocales: string[]) {
  nativeModule.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  recognitionEvents.removeAllListeners();
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  setInstalledLocales(['en-GB']);
  setAndroidApiLevel(34);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('starting a dictation', () => {
  it('requires on-device recognition in the device’s variety of English', async () => {
    await startDictation();

    expect(nativeModule.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });

  it('does not persist audio', async () => {
    await startDictation();

    expect(nativeModule.start.mock.lastCall[0]).not.toHaveProperty('recordingOptions');
  });

  it('passes the first 100 names as contextual strings', async () => {
    const names = Array.from({ length: 101 }, (_, index) => `Name ${index}`);

    await startDictation(names);

    expect(nativeModule.start.mock.lastCall[0].contextualStrings).toEqual(names.slice(0, 100));
  });

  it('does not start without on-device support', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    const { endReason } = await startDictation();

    expect(await endReason).toBe('unsupported');
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  it('fails without leaving listeners when the native start throws', async () => {
    nativeModule.start.mockImplementation(() => {
      throw new Error('start failed');
    });

    const { endReason } = await startDictation();

    expect(await endReason).toBe('failed');
    expect(recognitionEvents.eventNames()).toEqual([]);
  });

  it('asks for the microphone permission only', async () => {
    nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });

    expect(await service.requestPermission()).toBe(true);
  });

  it('keeps the screen awake until the dictation ends', async () => {
    const dictation = await startDictation();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    dictation.stop();
    emitEnd();
    await dictation.endReason;

    expect(deactivateKeepAwake).toHaveBeenCalled();
  });
});

describe('an unrequested end', () => {
  it('keeps the interim text and continues in a new session', async () => {
    const dictation = await startDictation();
    emitInterimResult('We closed');

    await endSessionWithError('network');
    emitInterimResult('the deal');

    expect(dictation.getText()).toBe('We closed the deal');
  });

  it('checks on-device support again before restarting', async () => {
    await startDictation();
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    await endSessionWithError('network');

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['not-allowed', 'permission_denied'],
    ['service-not-allowed', 'unsupported'],
    ['aborted', 'interrupted'],
  ] as const)('ends the dictation after error %s as %s', async (errorCode, expectedReason) => {
    const { endReason } = await startDictation();

    await endSessionWithError(errorCode);

    expect(await endReason).toBe(expectedReason);
  });

  it.each([
    ['no-speech', 'no_speech'],
    ['audio-capture', 'failed'],
  ] as const)(
    'ends the dictation after repeated %s errors as %s',
    async (errorCode, expectedReason) => {
      const { endReason } = await startDictation();

      for (let count = 0; count < MAX_EMPTY_SESSION_COUNT; count += 1) {
        await endSessionWithError(errorCode);
      }

      expect(await endReason).toBe(expectedReason);
    },
  );

  it('restarts without limit while sessions produce text', async () => {
    await startDictation();

    for (let count = 0; count < MAX_EMPTY_SESSION_COUNT; count += 1) {
      emitFinalResult('More.');
      await endSessionWithError('no-speech');
    }

    expect(nativeModule.start).toHaveBeenCalledTimes(MAX_EMPTY_SESSION_COUNT + 1);
  });

  it('does not restart when Stop is pressed between two sessions', async () => {
    const dictation = await startDictation();
    emitEnd();
    await jest.advanceTimersByTimeAsync(0);

    dictation.stop();
    await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('is unsupported below API level 33', async () => {
      setAndroidApiLevel(32);

      expect(await service.getAvailability()).toBe('unsupported');
    });

    it('reports a missing model when no English locale is installed', async () => {
      setInstalledLocales(['de-DE']);

      expect(await service.getAvailability()).toBe('model_missing');
    });

    it('is unsupported when the locale query rejects', async () => {
      nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

      expect(await service.getAvailability()).toBe('unsupported');
    });

    it('reports a rejected model download', async () => {
      nativeModule.androidTriggerOfflineModelDownload.mockRejectedValue(new Error('error_7'));

      expect(await service.requestModelDownload()).toBe(false);
    });

    it('joins final results that each hold one segment', async () => {
      const dictation = await startDictation();

      emitInterimResult('we won');
      emitFinalResult('We won.');
      emitInterimResult(' i slept');
      emitFinalResult(' I slept well.');

      expect(dictation.getText()).toBe('We won. I slept well.');
    });

    it('keeps the interim text when Stop gives error client and no final result', async () => {
      const dictation = await startDictation();
      emitInterimResult('We won the appeal');

      dictation.stop();
      await endSessionWithError('client');

      expect(await dictation.endReason).toBe('stopped');
      expect(dictation.getText()).toBe('We won the appeal');
    });

    it('aborts the session when a dead microphone answers Stop with no event', async () => {
      const dictation = await startDictation();

      dictation.stop();
      await jest.advanceTimersByTimeAsync(END_EVENT_TIMEOUT_MS);

      expect(await dictation.endReason).toBe('stopped');
      expect(nativeModule.abort).toHaveBeenCalled();
    });
  });
}

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('replaces one growing text with the final result that follows Stop', async () => {
      const dictation = await startDictation();
      emitInterimResult('We one');
      emitInterimResult('We won the');

      dictation.stop();
      emitFinalResult('We won the appeal.');
      emitEnd();

      expect(dictation.getText()).toBe('We won the appeal.');
    });

    it('keeps every segment when the last final result is empty', async () => {
      const dictation = await startDictation();

      emitFinalResult('We won.');
      emitInterimResult(' I slept well');
      emitFinalResult(null);

      expect(dictation.getText()).toBe('We won. I slept well');
    });

    it('keeps a segment that is followed by a new one without a final result', async () => {
      const dictation = await startDictation();

      emitInterimResult('We won the appeal');
      emitInterimResult('Tomorrow');
      emitInterimResult('Tomorrow is light');

      expect(dictation.getText()).toBe('We won the appeal Tomorrow is light');
    });

    it('ends with the interim text when a phone call interrupts', async () => {
      const dictation = await startDictation();
      emitInterimResult('We won the');

      await endSessionWithError('interrupted');

      expect(await dictation.endReason).toBe('interrupted');
      expect(dictation.getText()).toBe('We won the');
    });

    it('ends after a start failure that emits no end event', async () => {
      const { endReason } = await startDictation();

      emitError('not-allowed');
      await jest.advanceTimersByTimeAsync(END_EVENT_TIMEOUT_MS);

      expect(await endReason).toBe('permission_denied');
    });

    it('tries another variety of English when the first has no on-device model', async () => {
      await startDictation();

      await endSessionWithError('language-not-supported');

      expect(nativeModule.start.mock.calls.map(([{ lang }]) => lang)).toEqual(['en-GB', 'en-US']);
    });

    it('is unsupported when no variety of English has an on-device model', async () => {
      nativeModule.start.mockImplementation(() => {
        emitError('language-not-supported');
        emitEnd();
      });

      const { endReason } = await startDictation();
      await jest.runAllTimersAsync();

      expect(await endReason).toBe('unsupported');
    });
  });
}
