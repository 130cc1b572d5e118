import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { HoursPaceScreen } from './HoursPaceScreen';
import { HoursTargetEditorScreen } from './HoursTargetEditorScreen';

export const hoursRoutes: RouteDefinition[] = [
  { name: 'HoursPace', getComponent: () => HoursPaceScreen },
  { name: 'HoursTargetEditor', getComponent: () => HoursTargetEditorScreen, isModal: true },
];
