import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { opacities, radii, spacing } from '@/theme/spacing';

const CIRCLE_SIZE = 76;

interface RecordButtonProps {
  action: 'start' | 'resume' | 'stop';
  onPress: () => void;
}

export function RecordButton({ action, onPress }: RecordButtonProps): ReactElement {
  const isRecording = action === 'stop';

  return (
    <Pressable
      role="button"
      aria-label={getText(`diary.recorder.${action}`)}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.circle, isRecording && styles.recording]}>
        <Icon name={isRecording ? 'stop' : 'mic'} size={32} color="onAccent" />
      </View>
      <AppText variant="label">{getText(`diary.recorder.${action}Short`)}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xxs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  recording: { backgroundColor: colors.danger },
  pressed: { opacity: opacities.pressed },
});
