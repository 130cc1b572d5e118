import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { SponsorEditorScreen } from './SponsorEditorScreen';
import { SponsorsScreen } from './SponsorsScreen';

export const sponsorsRoutes: RouteDefinition[] = [
  { name: 'Sponsors', getComponent: () => SponsorsScreen },
  { name: 'SponsorEditor', getComponent: () => SponsorEditorScreen, isModal: true },
];
