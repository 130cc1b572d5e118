import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { VStack } from '@/components/VStack';
import { PageSheetContext } from '@/context/PageSheetContext';
import { getText } from '@/i18n/getText';
import { sizes, spacing } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `back` for a pushed screen, `close` for a modal. Omit it for a tab or a root screen. */
  leading?: 'back' | 'close';
  /** Defaults to the navigator's `goBack`. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  sideMargin?: 'md' | 'lg';
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  onLeadingPress,
  actions,
  sideMargin = 'md',
}: ScreenHeaderProps): ReactElement | null {
  // Undefined outside a navigator, where `useNavigation` would throw.
  const navigation = use(NavigationContext);
  const backIcon = use(PageSheetContext) ? 'chevron-down' : 'chevron-back';

  if (title === undefined && leading === undefined && actions === undefined) {
    return null;
  }
  return (
    <HStack gap="sm" style={[styles.header, { paddingHorizontal: spacing[sideMargin] }]}>
      {leading && (
        <IconButton
          icon={leading === 'back' ? backIcon : 'close'}
          variant="filled"
          accessibilityLabel={getText(`common.${leading}`)}
          onPress={onLeadingPress ?? (() => navigation?.goBack())}
        />
      )}
      <VStack gap="none" flex>
        {title !== undefined && (
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={fontScaleLimits.small}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
      </VStack>
      {actions ? <HStack>{actions}</HStack> : null}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    paddingVertical: spacing.xs,
  },
});
