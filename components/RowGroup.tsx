import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { SectionHeader, type SectionActionProps } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';

interface RowGroupProps extends SectionActionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({
  title,
  footnote,
  children,
  ...actionProps
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <VStack>
      {title !== undefined && <SectionHeader title={title} {...actionProps} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footnote: { paddingHorizontal: spacing.xxs },
});
