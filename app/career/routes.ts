import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const careerRoutes: RouteDefinition[] = [
  { name: 'PlanTarget', getComponent: () => require('./PlanTargetScreen').PlanTargetScreen },
  { name: 'PlanDraft', getComponent: () => require('./PlanDraftScreen').PlanDraftScreen },
  { name: 'Milestones', getComponent: () => require('./MilestonesScreen').MilestonesScreen },
  {
    name: 'MilestoneEditor',
    getComponent: () => require('./MilestoneEditorScreen').MilestoneEditorScreen,
    isModal: true,
  },
  { name: 'SkillGaps', getComponent: () => require('./SkillGapsScreen').SkillGapsScreen },
  {
    name: 'SkillEditor',
    getComponent: () => require('./SkillEditorScreen').SkillEditorScreen,
    isModal: true,
  },
  {
    name: 'NetworkStrategy',
    getComponent: () => require('./NetworkStrategyScreen').NetworkStrategyScreen,
  },
  {
    name: 'NetworkItemEditor',
    getComponent: () => require('./NetworkItemEditorScreen').NetworkItemEditorScreen,
    isModal: true,
  },
  { name: 'PlanHistory', getComponent: () => require('./PlanHistoryScreen').PlanHistoryScreen },
  { name: 'PastPlan', getComponent: () => require('./PastPlanScreen').PastPlanScreen },
  {
    name: 'PlanReview',
    getComponent: () => require('./PlanReviewScreen').PlanReviewScreen,
    isModal: true,
  },
  { name: 'PastReviews', getComponent: () => require('./PastReviewsScreen').PastReviewsScreen },
];
