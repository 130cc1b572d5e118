import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

const MIN_HEIGHT = 88;

interface LiveTranscriptProps {
  transcript: string;
  isRecording: boolean;
}

/** Fills the remaining height, and keeps the latest words in view. */
export function LiveTranscript({ transcript, isRecording }: LiveTranscriptProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        indicatorStyle="white"
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          transcript !== '' && scrollViewRef.current?.scrollToEnd({ animated: false })
        }
      >
        {transcript.trim() === '' ? (
          <AppText color="textSecondary">
            {getText(`diary.recorder.${isRecording ? 'listening' : 'idleHint'}`)}
          </AppText>
        ) : (
          <AppText>{transcript}</AppText>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_HEIGHT },
  content: { paddingHorizontal: spacing.xxs },
});
