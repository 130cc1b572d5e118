import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const sponsorsRoutes: RouteDefinition[] = [
  { name: 'Sponsors', getComponent: () => require('./SponsorsScreen').SponsorsScreen },
  {
    name: 'SponsorEditor',
    getComponent: () => require('./SponsorEditorScreen').SponsorEditorScreen,
    isModal: true,
  },
];
