import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const remindersRoutes: RouteDefinition[] = [
  {
    name: 'ReminderSettings',
    getComponent: () => require('./ReminderSettingsScreen').ReminderSettingsScreen,
  },
];
