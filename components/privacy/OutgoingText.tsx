import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { splitIntoBlocks } from '@/domain/privacy/splitIntoBlocks';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';

import { HighlightedCodeNames } from './HighlightedCodeNames';

interface OutgoingTextProps {
  text: string;
  isJson?: boolean;
}

/** Pseudonymised text of any length. It is split up, because iOS draws a very tall Text blank. */
export function OutgoingText({ text, isJson = false }: OutgoingTextProps): ReactElement {
  return (
    <View style={styles.panel}>
      {splitIntoBlocks(text).map((block, index) => (
        <AppText
          key={index}
          selectable
          variant={isJson ? 'caption' : 'body'}
          style={isJson && styles.json}
        >
          <HighlightedCodeNames text={block.trimEnd()} />
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm, borderRadius: radii.chip, backgroundColor: colors.page },
  json: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
