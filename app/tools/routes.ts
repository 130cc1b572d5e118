import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const toolsRoutes: RouteDefinition[] = [
  { name: 'ConcernSheet', getComponent: () => require('./ConcernSheetScreen').ConcernSheetScreen },
  { name: 'MarketValue', getComponent: () => require('./MarketValueScreen').MarketValueScreen },
  { name: 'Notes', getComponent: () => require('./NotesScreen').NotesScreen },
  {
    name: 'WinEditor',
    getComponent: () => require('./WinEditorScreen').WinEditorScreen,
    isModal: true,
  },
  { name: 'Wins', getComponent: () => require('./WinsScreen').WinsScreen },
];
