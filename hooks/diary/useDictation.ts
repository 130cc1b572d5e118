import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { DictationEndReason, SpeechAvailability } from '@/services/speech/speechService';
import { dictateDiary } from '@/store/diary/draftThunks';

export type DictationNotice =
  Exclude<DictationEndReason, 'stopped'> | 'model_downloading' | 'download_failed';

export interface Dictation {
  /** False when the device cannot transcribe on its own, so that only typing is offered. */
  isSupported: boolean;
  isRecording: boolean;
  notice: DictationNotice | null;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
  downloadModel: () => Promise<void>;
}

/** Calls `onStopped` once the final words have arrived after the user's Stop. */
export function useDictation(onStopped: () => void): Dictation {
  const dispatch = useAppDispatch();
  const { appState, haptics, speech } = useServices();
  const [availability, setAvailability] = useState<SpeechAvailability>('available');
  const [isRecording, setIsRecording] = useState(false);
  const [notice, setNotice] = useState<DictationNotice | null>(null);
  const stopControllerRef = useRef<AbortController | null>(null);

  useEffect(() => {
    const refreshAvailability = (): void => void speech.getAvailability().then(setAvailability);
    refreshAvailability();
    // Android downloads the model outside the app, and reports no progress.
    return appState.subscribe((status) => {
      if (status === 'active') refreshAvailability();
    });
  }, [appState, speech]);

  useEffect(() => () => stopControllerRef.current?.abort(), []);

  async function recordUntilEnd(stopController: AbortController): Promise<DictationEndReason> {
    const currentAvailability = await speech.getAvailability();
    setAvailability(currentAvailability);
    if (currentAvailability !== 'available') return currentAvailability;
    // Android's permission prompt backgrounds the app, which would end a running dictation.
    if (!(await speech.requestPermission())) return 'permission_denied';

    haptics.playSelection();
    setNotice(null);
    setIsRecording(true);
    const endReason = await dispatch(dictateDiary(stopController));
    setIsRecording(false);
    return endReason;
  }

  async function startRecording(): Promise<void> {
    if (stopControllerRef.current !== null) return;
    stopControllerRef.current = new AbortController();
    const endReason = await recordUntilEnd(stopControllerRef.current);
    stopControllerRef.current = null;

    if (endReason === 'stopped') onStopped();
    else if (endReason === 'unsupported' || endReason === 'model_missing')
      setAvailability(endReason);
    else setNotice(endReason);
  }

  async function downloadModel(): Promise<void> {
    setNotice('model_downloading');
    if (!(await speech.requestModelDownload())) setNotice('download_failed');
    setAvailability(await speech.getAvailability());
  }

  return {
    isSupported: availability !== 'unsupported',
    isRecording,
    notice: getVisibleNotice(availability, notice),
    startRecording,
    stopRecording: () => stopControllerRef.current?.abort(),
    downloadModel,
  };
}

/** A notice about the download applies only while the model is missing. */
function getVisibleNotice(
  availability: SpeechAvailability,
  notice: DictationNotice | null,
): DictationNotice | null {
  const isDownloadNotice = notice === 'model_downloading' || notice === 'download_failed';
  if (availability === 'available') return isDownloadNotice ? null : notice;
  return availability === 'model_missing' && isDownloadNotice ? notice : availability;
}
