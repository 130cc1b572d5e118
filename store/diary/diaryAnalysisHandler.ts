import { type AnalyseDiaryReply, MAX_DIARY_SKILL_COUNT } from '@/domain/ai/contracts';
import { SLEEP_STEP_HOURS } from '@/domain/burnout/schemas';
import type { SkillGap } from '@/domain/career/schemas';
import { buildWinFields } from '@/domain/diary/diaryWins';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';
import type { AiRequestHandler } from '@/store/ai/aiRequestHandler';
import { selectAiConsent } from '@/store/ai/aiSelectors';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { selectHasWellbeingConsent } from '@/store/profile/profileSelectors';
import { saveRecord } from '@/store/records/recordActions';
import { selectRecord, selectVisibleRecord } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

export const diaryAnalysisHandler: AiRequestHandler<'analyseDiary'> = {
  // Refusing either consent or deleting the entry drops the request. Undo does not restore it.
  isAwaitingReply: (state, entryId) =>
    selectHasWellbeingConsent(state) &&
    selectAiConsent(state) !== 'declined' &&
    selectVisibleRecord(state, 'diaryEntries', entryId)?.status === 'pending',

  buildRequest(state, entryId) {
    const entry = selectRecord(state, 'diaryEntries', entryId);
    const skillGaps = selectPlanSkillGaps(state).slice(0, MAX_DIARY_SKILL_COUNT);
    return entry && { transcript: entry.transcript, skills: skillGaps.map(({ skill }) => skill) };
  },

  applyReply: storeAnalysis,
};

/** Stores `reply` as a suggestion. It affects no score and creates no win until it is confirmed. */
function storeAnalysis(entryId: string, reply: AnalyseDiaryReply): AppThunk {
  return (dispatch, getState) => {
    const skillGaps = selectPlanSkillGaps(getState());
    const wins = reply.wins.map((text, index) => ({
      text,
      skillGapIds: findSkillGapIds(reply.winSkills[index] ?? [], skillGaps),
    }));

    dispatch(
      saveRecord('diaryEntries', entryId, {
        status: 'analysed',
        provenance: 'ai',
        energy: reply.energy,
        sleepHours: reply.sleepHours === null ? null : roundToSliderStep(reply.sleepHours),
        workload: reply.workload,
        detachment: reply.detachment,
        ...buildWinFields(wins),
        progress: reply.progress,
        summary: reply.summary,
        isCrisisDetected: reply.isCrisisDetected,
      }),
    );
  };
}

function roundToSliderStep(sleepHours: number): number {
  return Math.round(sleepHours / SLEEP_STEP_HOURS) * SLEEP_STEP_HOURS;
}

/** Ignores a name that is not a skill of the plan. */
function findSkillGapIds(skillNames: string[], skillGaps: SkillGap[]): string[] {
  return [...new Set(skillNames.map(normalizeSearchText))].flatMap(
    (name) => skillGaps.find(({ skill }) => normalizeSearchText(skill) === name)?.id ?? [],
  );
}
