export interface ScreenPath {
  tab: 'Home' | 'Coach' | 'Career' | 'Tools';
  /** The buttons that lead from `tab` to the screen, in order. */
  buttonNames: (string | RegExp)[];
}

/** Keyed by the name of the screenshot. */
export type ScreenPaths = Record<string, ScreenPath>;

function createPath(tab: ScreenPath['tab'], ...buttonNames: ScreenPath['buttonNames']): ScreenPath {
  return { tab, buttonNames };
}

/** Screens that every subscribed account and the demo have. */
export const COMMON_PATHS: ScreenPaths = {
  home: createPath('Home'),
  'quick-add': createPath('Home', 'Quick add'),
  'new-task': createPath('Home', 'Quick add', 'Task'),
  'meeting-time': createPath('Home', /Edit meeting time/),
  'check-in': createPath('Home', 'Quick add', 'Check-in'),
  'diary-recorder': createPath('Home', 'Quick add', 'Diary'),
  'diary-draft': createPath('Home', 'Quick add', 'Diary', 'Type instead'),
  'new-win': createPath('Home', 'Quick add', 'Win'),
  notes: createPath('Home', 'Notes'),
  coach: createPath('Coach'),
  pause: createPath('Coach', 'Pause coaching'),
  career: createPath('Career'),
  'plan-target': createPath('Career', 'Change target'),
  tools: createPath('Tools'),
  'concern-sheet': createPath('Tools', /sheet$/),
  'market-value': createPath('Tools', 'Level and market value'),
  'hours-pace': createPath('Tools', 'Hours pace'),
  'hours-target': createPath('Tools', 'Hours pace', /target$/),
  'burnout-history': createPath('Tools', 'Burnout history'),
  wins: createPath('Tools', 'Wins'),
  'promotion-case': createPath('Tools', 'Promotion case'),
  'past-reviews': createPath('Tools', 'Past reviews'),
  settings: createPath('Home', 'Settings'),
  'profession-settings': createPath('Home', 'Settings', 'Profession'),
  'level-settings': createPath('Home', 'Settings', 'Level and target'),
  'country-settings': createPath('Home', 'Settings', 'Country'),
  'working-day': createPath('Home', 'Settings', 'Working day'),
  clients: createPath('Home', 'Settings', 'Client list'),
  'new-client': createPath('Home', 'Settings', 'Client list', 'Add a client'),
  'request-log': createPath('Home', 'Settings', 'Request log'),
  privacy: createPath('Home', 'Settings', 'Privacy'),
  support: createPath('Home', 'Settings', 'Support lines'),
};

/** Screens that need a career plan. */
export const PLAN_PATHS: ScreenPaths = {
  milestones: createPath('Career', 'See all milestones'),
  'milestone-order': createPath('Career', 'See all milestones', 'Reorder milestones'),
  'new-milestone': createPath('Career', 'See all milestones', 'Add a milestone'),
  'skill-gaps': createPath('Career', 'See all skills'),
  'new-skill': createPath('Career', 'See all skills', 'Add your firm’s criterion'),
  'network-strategy': createPath('Career', 'See the whole network strategy'),
  'edit-network-item': createPath('Career', /^Edit: /),
  sponsors: createPath('Career', 'Sponsor map'),
  'new-sponsor': createPath('Career', 'Sponsor map', 'Add a person'),
  'review-summary': createPath('Career', 'Review now'),
  'review-skills': createPath('Career', 'Review now', 'Continue'),
  'review-milestones': createPath('Career', 'Review now', 'Continue', 'Continue'),
  'review-schedule': createPath('Career', 'Review now', 'Continue', 'Continue', 'Continue'),
  'record-promotion': createPath('Career', 'Record a promotion'),
  'case-export': createPath('Career', 'Promotion case', 'Export the case'),
};

/** Screens that show a record of the lawyer's demo. */
export const DEMO_RECORD_PATHS: ScreenPaths = {
  'edit-task': createPath('Home', 'Edit Settle the disclosure letter'),
  'edit-milestone': createPath('Career', /^Win work and get the credit/),
  'edit-skill': createPath('Career', 'Standing with partners'),
  'edit-sponsor': createPath('Career', 'Sponsor map', /^Edit /),
  'edit-win': createPath('Tools', 'Wins', /Witness/),
  'edit-client': createPath('Home', 'Settings', 'Client list', /Northwind/),
  'diary-entry': createPath('Home', 'Notes', /Home for dinner/),
  'edit-diary-entry': createPath('Home', 'Notes', /Home for dinner/, 'Edit entry'),
};

/** Screens that the demo lacks, on an account without a plan. */
export const NEW_ACCOUNT_PATHS: ScreenPaths = {
  'calendar-settings': createPath('Home', 'Settings', 'Calendars'),
  'reminder-settings': createPath('Home', 'Settings', 'Reminders'),
  'delete-account': createPath('Home', 'Settings', 'Delete account'),
  'plan-draft': createPath('Career', 'Build my plan'),
};

/** Screens that need a proposed step. */
export const PROPOSAL_PATHS: ScreenPaths = {
  'home-proposal': createPath('Home'),
  'coach-proposal': createPath('Coach'),
  'day-picker': createPath('Coach', 'Add to planner'),
  'edit-step': createPath('Coach', 'Edit step'),
  'report-reply': createPath('Coach', 'Report this reply'),
  'request-log-entry': createPath('Home', 'Settings', 'Request log'),
};

/** Screens that need a replaced plan. */
export const PLAN_HISTORY_PATHS: ScreenPaths = {
  'past-plans': createPath('Career', 'Past plans'),
  'past-plan': createPath('Career', 'Past plans', /^Associate to/),
};

export const LAPSED_PATHS: ScreenPaths = {
  'lapsed-coach': createPath('Coach'),
  'lapsed-home': createPath('Home'),
};
