import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { ConcernSheetScreen } from './ConcernSheetScreen';
import { MarketValueScreen } from './MarketValueScreen';
import { NotesScreen } from './NotesScreen';
import { WinEditorScreen } from './WinEditorScreen';
import { WinsScreen } from './WinsScreen';

export const toolsRoutes: RouteDefinition[] = [
  { name: 'ConcernSheet', getComponent: () => ConcernSheetScreen },
  { name: 'MarketValue', getComponent: () => MarketValueScreen },
  { name: 'Notes', getComponent: () => NotesScreen },
  { name: 'WinEditor', getComponent: () => WinEditorScreen, isModal: true },
  { name: 'Wins', getComponent: () => WinsScreen },
];
