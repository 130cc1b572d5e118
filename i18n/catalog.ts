import { account } from './en/account';
import { ai } from './en/ai';
import { auth } from './en/auth';
import { billing } from './en/billing';
import { burnout } from './en/burnout';
import { career } from './en/career';
import { coach } from './en/coach';
import { common } from './en/common';
import { diary } from './en/diary';
import { format } from './en/format';
import { home } from './en/home';
import { hours } from './en/hours';
import { onboarding } from './en/onboarding';
import { pause } from './en/pause';
import { planner } from './en/planner';
import { privacy } from './en/privacy';
import { promotion } from './en/promotion';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { sponsors } from './en/sponsors';
import { sync } from './en/sync';
import { tools } from './en/tools';

export const englishCatalog = {
  account,
  ai,
  auth,
  billing,
  burnout,
  career,
  coach,
  common,
  diary,
  format,
  home,
  hours,
  onboarding,
  pause,
  planner,
  privacy,
  promotion,
  reminders,
  settings,
  sponsors,
  sync,
  tools,
};
