import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Home: undefined;
  Coach: undefined;
  Career: undefined;
  Tools: undefined;
};

export type RouteParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Onboarding: undefined;
  OnboardingAccount: undefined;
  Paywall: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  TaskEditor: { taskId?: string; day?: string; title?: string } | undefined;
  CalendarSettings: undefined;
  ReminderSettings: undefined;

  StepEditor: { stepId: string } | { requestRecordId: string };
  Pause: undefined;

  CheckIn: { slot?: 'morning' | 'evening' } | undefined;
  BurnoutHistory: undefined;
  Support: undefined;
  Diary: undefined;
  DiaryEntry: { entryId: string };
  DiaryEditor: { entryId: string };

  PlanTarget: { isPromotion: boolean };
  PlanDraft: { currentLevel: string; targetLevel: string };
  Milestones: undefined;
  MilestoneEditor: { milestoneId?: string } | undefined;
  SkillGaps: undefined;
  SkillEditor: { skillGapId?: string } | undefined;
  NetworkStrategy: undefined;
  NetworkItemEditor: { networkItemId?: string } | undefined;
  PlanHistory: undefined;
  PastPlan: { planId: string };
  PlanReview: undefined;
  PastReviews: undefined;

  ConcernSheet: undefined;
  MarketValue: undefined;
  Wins: { skillGapId?: string; isUntaggedOnly?: boolean } | undefined;
  WinEditor:
    | {
        winId?: string;
        text?: string;
        date?: string;
        skillGapId?: string;
        source?: 'user' | 'coach';
      }
    | undefined;
  Notes: undefined;
  PromotionCase: undefined;
  CaseExport: undefined;
  HoursPace: undefined;
  HoursTargetEditor: undefined;
  Sponsors: undefined;
  SponsorEditor: { sponsorId?: string } | undefined;

  Settings: undefined;
  ProfileSettings: { section: 'profession' | 'levels' | 'country' | 'workingDay' };
  Clients: undefined;
  ClientEditor: { clientId?: string } | undefined;
  RequestLog: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type RouteName = keyof RouteParams;
