import { Switch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RowContent, type RowContentProps } from '@/components/RowContent';
import { colors } from '@/theme/colors';

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'isDanger'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself only displays the state. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={isOn}
      accessibilityHint={contentProps.subtitle}
      disabled={contentProps.isDisabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent {...contentProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} thumbColor={isOn ? colors.accent : colors.textSecondary} />
        </View>
      </RowContent>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed },
  indicator: { pointerEvents: 'none' },
});
