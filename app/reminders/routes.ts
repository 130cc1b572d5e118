import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { ReminderSettingsScreen } from './ReminderSettingsScreen';

export const remindersRoutes: RouteDefinition[] = [
  { name: 'ReminderSettings', getComponent: () => ReminderSettingsScreen },
];
