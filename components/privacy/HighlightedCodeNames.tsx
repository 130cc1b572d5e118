import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '@/theme/colors';

// The capture group makes `split` return the code names at the odd indices.
const CODE_NAME_PATTERN = /((?:Client|Person)-[A-Z]+(?![a-z]))/;

/** Inline content for a text element, whose font it inherits. */
export function HighlightedCodeNames({ text }: { text: string }): ReactElement {
  return (
    <>
      {text.split(CODE_NAME_PATTERN).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={styles.codeName}>
            {segment}
          </Text>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  codeName: { color: colors.accent },
});
