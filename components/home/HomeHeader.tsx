import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { profileSchema } from '@/domain/profile/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';
import { saveProfile } from '@/store/profile/profileThunks';
import { spacing } from '@/theme/spacing';

export function HomeHeader(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const currentMode = useAppSelector((state) => selectProfile(state).mode);
  const modeOptions = profileSchema.shape.mode.options.map((mode) => ({
    value: mode,
    label: getText(`home.mode.${mode}`),
  }));

  return (
    <HStack style={styles.header}>
      <View style={styles.modeSwitch}>
        <SegmentedControl
          accessibilityLabel={getText('home.mode.label')}
          options={modeOptions}
          value={currentMode}
          onChange={(mode) => dispatch(saveProfile({ mode }))}
        />
      </View>
      <IconButton
        variant="filled"
        icon="albums-outline"
        accessibilityLabel={getText('home.notes')}
        onPress={() => navigation.navigate('Notes')}
      />
      <IconButton
        variant="filled"
        icon="settings-outline"
        accessibilityLabel={getText('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  modeSwitch: { flex: 1, marginRight: spacing.lg },
});
