import type { ComponentType } from 'react';

import type { RouteName } from '@/hooks/navigation/routeParams';

export interface RouteDefinition {
  name: RouteName;
  /** With Metro's inline requires, the screen's module loads when this is first called. */
  getComponent: () => ComponentType;
  isModal?: boolean;
}
