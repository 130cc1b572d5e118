import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { ProfileSettingsScreen } from './ProfileSettingsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', getComponent: () => SettingsScreen },
  { name: 'ProfileSettings', getComponent: () => ProfileSettingsScreen },
];
