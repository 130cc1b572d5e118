import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const hoursRoutes: RouteDefinition[] = [
  { name: 'HoursPace', getComponent: () => require('./HoursPaceScreen').HoursPaceScreen },
  {
    name: 'HoursTargetEditor',
    getComponent: () => require('./HoursTargetEditorScreen').HoursTargetEditorScreen,
    isModal: true,
  },
];
