import { compareStrings } from '@/domain/text/compareStrings';
import { addDays } from '@/domain/time/days';

import type { Sponsor, SponsorRole } from './schemas';

type SponsorContact = Pick<Sponsor, 'role' | 'lastContactOn'>;

/** A sponsor argues the case and needs fresh evidence most often. */
export const CONTACT_INTERVAL_DAYS: Readonly<Record<SponsorRole, number>> = {
  sponsor: 30,
  decisionMaker: 60,
  mentor: 60,
  influencer: 90,
};

function getContactDueDay({ role, lastContactOn }: SponsorContact): string | null {
  return lastContactOn === null ? null : addDays(lastContactOn, CONTACT_INTERVAL_DAYS[role]);
}

/** A person without a recorded contact is overdue. */
export function isSponsorOverdue(sponsor: SponsorContact, today: string): boolean {
  const dueDay = getContactDueDay(sponsor);
  return dueDay === null || dueDay < today;
}

/** Never contacted first, then by the day on which the next contact is due. */
export function sortSponsorsByDueDay(sponsors: readonly Sponsor[]): Sponsor[] {
  return [...sponsors].sort(
    (first, second) =>
      compareStrings(getContactDueDay(first) ?? '', getContactDueDay(second) ?? '') ||
      first.name.localeCompare(second.name),
  );
}
