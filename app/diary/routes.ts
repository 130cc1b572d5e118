import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const diaryRoutes: RouteDefinition[] = [
  { name: 'Diary', getComponent: () => require('./DiaryScreen').DiaryScreen, isModal: true },
  { name: 'DiaryEntry', getComponent: () => require('./DiaryEntryScreen').DiaryEntryScreen },
  {
    name: 'DiaryEditor',
    getComponent: () => require('./DiaryEditorScreen').DiaryEditorScreen,
    isModal: true,
  },
];
