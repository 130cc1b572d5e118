import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/app/home/HomeScreen';
import type { TabParams } from '@/hooks/navigation/routeParams';
import { useNotificationRouting } from '@/hooks/reminders/useNotificationRouting';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useNotificationRouting();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Coach"
        getComponent={() => require('@/app/coach/CoachScreen').CoachScreen}
      />
      <Tab.Screen
        name="Career"
        getComponent={() => require('@/app/career/CareerScreen').CareerScreen}
      />
      <Tab.Screen
        name="Tools"
        getComponent={() => require('@/app/tools/ToolsScreen').ToolsScreen}
      />
    </Tab.Navigator>
  );
}
