import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { TabParams } from '@/hooks/navigation/routeParams';
import { getText } from '@/i18n/getText';
import { opacities } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

const ICONS_BY_TAB = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Coach: { selected: 'chatbubbles', unselected: 'chatbubbles-outline' },
  Career: { selected: 'flag', unselected: 'flag-outline' },
  Tools: { selected: 'grid', unselected: 'grid-outline' },
} as const;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const label = getText(`home.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Icon
        name={ICONS_BY_TAB[name][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={color}
      />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={fontScaleLimits.small}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pressed: { opacity: opacities.pressed },
});
