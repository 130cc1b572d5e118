import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon, type IconName } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/theme/spacing';

interface AgendaNoticeProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function AgendaNotice({
  icon,
  message,
  actionLabel,
  onAction,
}: AgendaNoticeProps): ReactElement {
  return (
    <HStack style={styles.notice}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="secondary" flex>
        {message}
      </AppText>
      <TextLink label={actionLabel} onPress={onAction} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.xxs },
});
