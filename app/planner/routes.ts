import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const plannerRoutes: RouteDefinition[] = [
  {
    name: 'TaskEditor',
    getComponent: () => require('./TaskEditorScreen').TaskEditorScreen,
    isModal: true,
  },
  {
    name: 'CalendarSettings',
    getComponent: () => require('./CalendarSettingsScreen').CalendarSettingsScreen,
  },
];
