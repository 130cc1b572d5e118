import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { CaseExportScreen } from './CaseExportScreen';
import { PromotionCaseScreen } from './PromotionCaseScreen';

export const promotionRoutes: RouteDefinition[] = [
  { name: 'CaseExport', getComponent: () => CaseExportScreen },
  { name: 'PromotionCase', getComponent: () => PromotionCaseScreen },
];
