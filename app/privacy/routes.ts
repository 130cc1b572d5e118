import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const privacyRoutes: RouteDefinition[] = [
  { name: 'Clients', getComponent: () => require('./ClientsScreen').ClientsScreen },
  {
    name: 'ClientEditor',
    getComponent: () => require('./ClientEditorScreen').ClientEditorScreen,
    isModal: true,
  },
  { name: 'RequestLog', getComponent: () => require('./RequestLogScreen').RequestLogScreen },
  { name: 'Privacy', getComponent: () => require('./PrivacyScreen').PrivacyScreen },
];
