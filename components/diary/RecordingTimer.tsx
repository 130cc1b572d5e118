import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { getText } from '@/i18n/getText';

const SECONDS_PER_MINUTE = 60;

interface RecordingTimerProps {
  recordedSeconds: number;
  isRecording: boolean;
}

export function RecordingTimer({
  recordedSeconds,
  isRecording,
}: RecordingTimerProps): ReactElement {
  const minutes = Math.floor(recordedSeconds / SECONDS_PER_MINUTE);
  const time = `${minutes}:${String(recordedSeconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;

  return (
    <HStack
      flex
      justify="center"
      accessible
      role="timer"
      aria-label={getText('diary.recorder.elapsed', { time })}
    >
      <Icon name="ellipse" size={10} color={isRecording ? 'danger' : 'disabled'} />
      <AppText
        variant="cardTitle"
        color={isRecording ? 'textPrimary' : 'textSecondary'}
        style={styles.digits}
      >
        {time}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
