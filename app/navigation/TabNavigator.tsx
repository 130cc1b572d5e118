import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CareerScreen } from '@/app/career/CareerScreen';
import { CoachScreen } from '@/app/coach/CoachScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { ToolsScreen } from '@/app/tools/ToolsScreen';
import type { TabParams } from '@/hooks/navigation/routeParams';
import { useNotificationRouting } from '@/hooks/reminders/useNotificationRouting';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useNotificationRouting();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Coach" getComponent={() => CoachScreen} />
      <Tab.Screen name="Career" getComponent={() => CareerScreen} />
      <Tab.Screen name="Tools" getComponent={() => ToolsScreen} />
    </Tab.Navigator>
  );
}
