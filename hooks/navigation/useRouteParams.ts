import { useRoute } from '@react-navigation/native';

import type { RouteName, RouteParams } from './routeParams';

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute().params as RouteParams[Name];
}
