import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { ClientEditorScreen } from './ClientEditorScreen';
import { ClientsScreen } from './ClientsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RequestLogScreen } from './RequestLogScreen';

export const privacyRoutes: RouteDefinition[] = [
  { name: 'Clients', getComponent: () => ClientsScreen },
  { name: 'ClientEditor', getComponent: () => ClientEditorScreen, isModal: true },
  { name: 'RequestLog', getComponent: () => RequestLogScreen },
  { name: 'Privacy', getComponent: () => PrivacyScreen },
];
