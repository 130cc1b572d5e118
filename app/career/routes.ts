import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { MilestoneEditorScreen } from './MilestoneEditorScreen';
import { MilestonesScreen } from './MilestonesScreen';
import { NetworkItemEditorScreen } from './NetworkItemEditorScreen';
import { NetworkStrategyScreen } from './NetworkStrategyScreen';
import { PastPlanScreen } from './PastPlanScreen';
import { PastReviewsScreen } from './PastReviewsScreen';
import { PlanDraftScreen } from './PlanDraftScreen';
import { PlanHistoryScreen } from './PlanHistoryScreen';
import { PlanReviewScreen } from './PlanReviewScreen';
import { PlanTargetScreen } from './PlanTargetScreen';
import { SkillEditorScreen } from './SkillEditorScreen';
import { SkillGapsScreen } from './SkillGapsScreen';

export const careerRoutes: RouteDefinition[] = [
  { name: 'PlanTarget', getComponent: () => PlanTargetScreen },
  { name: 'PlanDraft', getComponent: () => PlanDraftScreen },
  { name: 'Milestones', getComponent: () => MilestonesScreen },
  { name: 'MilestoneEditor', getComponent: () => MilestoneEditorScreen, isModal: true },
  { name: 'SkillGaps', getComponent: () => SkillGapsScreen },
  { name: 'SkillEditor', getComponent: () => SkillEditorScreen, isModal: true },
  { name: 'NetworkStrategy', getComponent: () => NetworkStrategyScreen },
  { name: 'NetworkItemEditor', getComponent: () => NetworkItemEditorScreen, isModal: true },
  { name: 'PlanHistory', getComponent: () => PlanHistoryScreen },
  { name: 'PastPlan', getComponent: () => PastPlanScreen },
  { name: 'PlanReview', getComponent: () => PlanReviewScreen, isModal: true },
  { name: 'PastReviews', getComponent: () => PastReviewsScreen },
];
