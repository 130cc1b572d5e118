import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuickAddButton } from '@/components/home/QuickAddButton';
import type { TabParams } from '@/hooks/navigation/routeParams';
import { colors } from '@/theme/colors';
import { sizes } from '@/theme/spacing';

import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function renderTab(name: keyof TabParams): ReactElement {
    return (
      <TabButton
        name={name}
        isSelected={state.routeNames[state.index] === name}
        onPress={() => navigation.navigate(name)}
      />
    );
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom }]}
    >
      {renderTab('Home')}
      {renderTab('Coach')}
      <QuickAddButton />
      {renderTab('Career')}
      {renderTab('Tools')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
});
