import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextLink } from '@/components/TextLink';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getText } from '@/i18n/getText';
import { colors, toneColors, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  /** `danger` reports a failed action, and is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  actionLabel,
  onAction,
  onDismiss,
}: BannerProps): ReactElement {
  const { foreground, fill } = toneColors[tone];
  const tint = { borderColor: colors[foreground], backgroundColor: colors[fill] };
  useAnnouncement(tone === 'danger' ? message : null);

  return (
    <View style={[styles.banner, tone !== 'neutral' && tint]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="secondary"
          color={title === undefined ? 'textPrimary' : 'textSecondary'}
        >
          {message}
        </AppText>
        {actionLabel !== undefined && onAction && (
          <View style={styles.action}>
            <TextLink label={actionLabel} onPress={onAction} />
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={getText('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  // The 44-point targets extend into the banner's padding.
  action: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  dismiss: { margin: -spacing.sm },
});
