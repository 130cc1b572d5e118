import type { CaseOptions } from '@/store/promotion/caseSelectors';
import { type CaseFormat, shareCase } from '@/store/promotion/caseThunks';
import type { RecordsByCollection } from '@/store/records/recordTypes';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import {
  buildCareerPlan,
  buildMilestone,
  buildPlanReview,
  buildSkillGap,
} from '@/tests/support/builders/career';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildClient } from '@/tests/support/builders/privacy';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { buildConcernItem, buildWin } from '@/tests/support/builders/tools';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const OPTIONS: CaseOptions = {
  firstDay: '2027-01-01',
  lastDay: TEST_TODAY,
  candidateName: '',
  statement: '',
  usesClientCodeNames: true,
  usesPersonCodeNames: true,
  includesMilestones: true,
  includesUntaggedWins: true,
};

/** Puts `text` in every stored free-text field that a case prints. */
function buildRecordsWithText(text: string): RecordsByCollection {
  return {
    profiles: [buildLawyerProfile({ practiceAreas: [text] })],
    milestones: [buildMilestone({ title: text, status: 'done', completedOn: TEST_TODAY })],
    skillGaps: [buildSkillGap({ skill: text })],
    wins: [
      buildWin({ text, result: text, witness: text, skillGapIds: ['skill-gap-1'] }),
      buildWin({ id: 'untagged', text }),
    ],
  };
}

async function exportCase(
  format: CaseFormat,
  records: RecordsByCollection,
  options: Partial<CaseOptions> = {},
) {
  const { store, services } = await createTestStore({
    records: {
      careerPlans: [buildCareerPlan()],
      clients: [buildClient()],
      sponsors: [buildSponsor()],
      ...records,
    },
  });
  await store.dispatch(shareCase(format, { ...OPTIONS, ...options }));
  const { sharedPdfs, sharedTextFiles } = services.sharing;
  return format === 'pdf' ? sharedPdfs[0]!.html : sharedTextFiles[0]!.content;
}

describe.each(['pdf', 'text'] as const)('%s', (format) => {
  it('replaces listed names in every field', async () => {
    const text = 'Northwind with Odalys Brandt';

    const content = await exportCase(format, buildRecordsWithText(text), { statement: text });

    expect(content).toContain('Client-A with Person-A');
    expect(content).not.toMatch(/Northwind|Odalys/);
  });

  it('can name people while clients keep their code names', async () => {
    const content = await exportCase(format, buildRecordsWithText('Northwind with Odalys Brandt'), {
      usesPersonCodeNames: false,
    });

    expect(content).toContain('Client-A with Odalys Brandt');
  });

  it('names clients on request', async () => {
    const content = await exportCase(format, buildRecordsWithText('Northwind'), {
      usesClientCodeNames: false,
    });

    expect(content).not.toContain('Client-A');
  });

  it('includes no wellbeing data', async () => {
    const text = 'Sleepless again';
    const records = {
      skillGaps: [buildSkillGap()],
      checkIns: [buildCheckIn({ note: text })],
      diaryEntries: [buildDiaryEntry({ transcript: text, summary: text, progress: text })],
      planReviews: [buildPlanReview({ note: text })],
      concernItems: [buildConcernItem({ text })],
    };

    expect(await exportCase(format, records)).not.toMatch(/sleep|burnout|energy/i);
  });

  it('omits sections that have no content', async () => {
    expect(await exportCase(format, {})).not.toMatch(/statement|milestones|criteri|achievements/i);
  });
});

it('escapes markup in every field of the PDF', async () => {
  const text = '<b>Q3 & "more"</b>';

  const html = await exportCase('pdf', buildRecordsWithText(text), {
    candidateName: text,
    statement: text,
  });

  expect(html).toContain('&lt;b&gt;Q3 &amp; &quot;more&quot;&lt;/b&gt;');
  expect(html).not.toContain('<b>Q3');
});

it('references no external resource in the PDF', async () => {
  expect(await exportCase('pdf', buildRecordsWithText('Drafting'))).not.toMatch(
    /src=|href=|url\(|@import/,
  );
});

it('prints the target, milestones, skill movement and evidence as plain text', async () => {
  const records = {
    milestones: [buildMilestone({ status: 'done', completedOn: '2027-02-01' })],
    skillGaps: [buildSkillGap()],
    planReviews: [buildPlanReview()],
    wins: [
      buildWin({
        text: 'Won <b>Q3 & "more"</b>.',
        result: '£80,000 in fees',
        witness: 'Lead partner',
        skillGapIds: ['skill-gap-1'],
      }),
    ],
  };

  const text = await exportCase('text', records, { candidateName: 'Ada Reyes' });

  expect(text).toBe(`CASE FOR PROMOTION TO PARTNER
Ada Reyes
Current level: Associate, 3 years PQE
Practice: Corporate and M&A
Period covered: 1 Jan 2027 to 9 Mar 2027

MILESTONES COMPLETED
- Secured a sponsor (February 2027)

PROGRESS AGAINST THE CRITERIA
- Business development: from 1 to 2, target 4
Self-assessed from 1 to 5, at the start and end of the period.

EVIDENCE BY CRITERION
Business development
1. Won <b>Q3 & "more"</b>. (March 2027)
   Result: £80,000 in fees
   Witness: Lead partner

Confidential names appear as code names.`);
});
