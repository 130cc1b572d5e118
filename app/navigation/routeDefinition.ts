import type { ComponentType } from 'react';

import type { RouteName } from '@/hooks/navigation/routeParams';

export interface RouteDefinition {
  name: RouteName;
  /** Calls `require`, because a tree-shaken build would load every imported screen at launch. */
  getComponent: () => ComponentType;
  isModal?: boolean;
}
