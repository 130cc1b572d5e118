import milestoneAchievements from './milestoneAchievements.json';

const ACHIEVEMENT_BY_TITLE = new Map(Object.entries(milestoneAchievements));

/**
 * A template's title instructs the user ("Run a workstream on your own"), whereas a case reports to
 * a partner ("Ran a workstream independently"). A title that the user wrote or edited is kept.
 */
export function describeMilestone(title: string): string {
  return ACHIEVEMENT_BY_TITLE.get(title) ?? title;
}
