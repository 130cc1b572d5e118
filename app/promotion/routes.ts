import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const promotionRoutes: RouteDefinition[] = [
  { name: 'CaseExport', getComponent: () => require('./CaseExportScreen').CaseExportScreen },
  {
    name: 'PromotionCase',
    getComponent: () => require('./PromotionCaseScreen').PromotionCaseScreen,
  },
];
