import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', getComponent: () => require('./SettingsScreen').SettingsScreen },
  {
    name: 'ProfileSettings',
    getComponent: () => require('./ProfileSettingsScreen').ProfileSettingsScreen,
  },
];
