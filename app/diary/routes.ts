import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { DiaryEditorScreen } from './DiaryEditorScreen';
import { DiaryEntryScreen } from './DiaryEntryScreen';
import { DiaryScreen } from './DiaryScreen';

export const diaryRoutes: RouteDefinition[] = [
  { name: 'Diary', getComponent: () => DiaryScreen, isModal: true },
  { name: 'DiaryEntry', getComponent: () => DiaryEntryScreen },
  { name: 'DiaryEditor', getComponent: () => DiaryEditorScreen, isModal: true },
];
