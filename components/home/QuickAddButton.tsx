import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { opacities, radii, spacing } from '@/theme/spacing';

const BUTTON_SIZE = 56;

const ACTIONS = [
  { key: 'task', icon: 'checkbox-outline', routeName: 'TaskEditor' },
  { key: 'checkIn', icon: 'pulse-outline', routeName: 'CheckIn' },
  { key: 'diary', icon: 'mic-outline', routeName: 'Diary' },
  { key: 'win', icon: 'trophy-outline', routeName: 'WinEditor' },
] as const;

/** The raised centre button of the tab bar, with its sheet. */
export function QuickAddButton(): ReactElement {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={getText('home.quickAdd.open')}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name="add" size={30} color="onAccent" />
      </Pressable>
      <Sheet
        isOpen={isSheetOpen}
        title={getText('home.quickAdd.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup>
          {ACTIONS.map(({ key, icon, routeName }) => (
            <Row
              key={key}
              icon={icon}
              title={getText(`home.quickAdd.${key}`)}
              subtitle={getText(`home.quickAdd.${key}Hint`)}
              onPress={() => {
                setIsSheetOpen(false);
                navigation.navigate(routeName);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginTop: -spacing.xs,
    marginHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  pressed: { opacity: opacities.pressed },
});
