// The wording of a promotion case. The HTML and the plain-text renderer both print this model, so
// names are replaced in one module.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { getLevelLabel } from '@/content/career/ladders';
import type { CareerPlan } from '@/domain/career/schemas';
import type { ProtectedName } from '@/domain/privacy/protectedName';
import { pseudonymizeText } from '@/domain/privacy/pseudonymizer';
import type { Profile } from '@/domain/profile/schemas';
import {
  type CaseCriterion,
  countEvidence,
  type NumberedWin,
  type PromotionCase,
} from '@/domain/promotion/promotionCase';
import { getMonth } from '@/domain/time/days';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { describeMilestone } from './describeMilestone';

export interface LabeledValue {
  label: string;
  value: string;
}

export interface CaseExample {
  number: number;
  month: string;
  text: string;
  details: LabeledValue[];
}

export interface EvidenceGroup {
  title: string;
  examples: CaseExample[];
  /** Empty without cross-references. */
  reference: string;
}

export type SkillRow = Pick<CaseCriterion, 'skill' | 'movement' | 'requiredRating'> & {
  evidenceCount: number;
};

/** An empty string or list is not printed. */
export interface CaseDocument {
  title: string;
  candidateName: string;
  facts: LabeledValue[];
  statement: string;
  milestones: { month: string; title: string }[];
  skillRows: SkillRow[];
  evidenceGroups: EvidenceGroup[];
  untaggedTitle: string;
  untaggedExamples: CaseExample[];
  footnote: string;
}

interface CaseDocumentInput {
  promotionCase: PromotionCase;
  profile: Profile;
  goal: Pick<CareerPlan, 'currentLevel' | 'targetLevel' | 'promotionDate'>;
  candidateName: string;
  statement: string;
  namesToReplace: readonly ProtectedName[];
}

function omitEmptyValues(entries: LabeledValue[]): LabeledValue[] {
  return entries.filter(({ value }) => value !== '');
}

function listFacts({
  promotionCase: { period },
  profile,
  goal,
  namesToReplace,
}: CaseDocumentInput): LabeledValue[] {
  const isLawyer = profile.profession === 'lawyer';
  const areasField = isLawyer ? 'practiceAreas' : 'focusAreas';
  const level = getLevelLabel(goal.currentLevel, profile.country);

  return omitEmptyValues([
    {
      label: getText('promotion.document.currentLevel'),
      value:
        isLawyer && profile.pqeYears
          ? getText('promotion.document.levelWithPqe', { level, count: profile.pqeYears })
          : level,
    },
    {
      label: getText(`promotion.document.${areasField}`),
      value: pseudonymizeText(profile[areasField].join('; '), namesToReplace),
    },
    {
      label: getText('promotion.document.period'),
      value: getText('promotion.document.periodRange', {
        firstDay: formatDay(period.firstDay, 'withYear'),
        lastDay: formatDay(period.lastDay, 'withYear'),
      }),
    },
    {
      label: getText('promotion.document.promotionDate'),
      value: goal.promotionDate ? formatDay(goal.promotionDate, 'monthYear') : '',
    },
  ]);
}

function listExamples(
  wins: readonly NumberedWin[],
  namesToReplace: readonly ProtectedName[],
): CaseExample[] {
  const resultLabel = getText('promotion.document.result');
  const witnessLabel = getText('promotion.document.witness');
  // Many wins share a month or a witness.
  const formatMonth = weakMapMemoize((month: string) => formatDay(`${month}-01`, 'monthYear'));
  const pseudonymizeWitness = weakMapMemoize((witness: string) =>
    pseudonymizeText(witness, namesToReplace),
  );

  return wins.map(({ number, win }) => ({
    number,
    month: formatMonth(getMonth(win.date)),
    text: pseudonymizeText(win.text, namesToReplace),
    details: omitEmptyValues([
      { label: resultLabel, value: pseudonymizeText(win.result ?? '', namesToReplace) },
      { label: witnessLabel, value: pseudonymizeWitness(win.witness ?? '') },
    ]),
  }));
}

function formatReference({ wins, crossReferences }: CaseCriterion): string {
  if (crossReferences.length === 0) return '';
  return getText(wins.length > 0 ? 'promotion.document.seeAlso' : 'promotion.document.see', {
    count: crossReferences.length,
    numbers: crossReferences.join(', '),
  });
}

export function buildCaseDocument(input: CaseDocumentInput): CaseDocument {
  const { promotionCase, profile, goal, namesToReplace } = input;
  const supportedCriteria = promotionCase.criteria.filter(
    (criterion) => countEvidence(criterion) > 0,
  );

  return {
    title: getText('promotion.document.title', {
      level: getLevelLabel(goal.targetLevel, profile.country),
    }),
    candidateName: input.candidateName.trim(),
    facts: listFacts(input),
    statement: pseudonymizeText(input.statement.trim(), namesToReplace),
    milestones: promotionCase.milestones.map(({ title, completedOn }) => ({
      month: formatDay(completedOn, 'monthYear'),
      title: pseudonymizeText(describeMilestone(title), namesToReplace),
    })),
    skillRows: promotionCase.criteria.map((criterion) => ({
      skill: pseudonymizeText(criterion.skill, namesToReplace),
      movement: criterion.movement,
      requiredRating: criterion.requiredRating,
      evidenceCount: countEvidence(criterion),
    })),
    evidenceGroups: supportedCriteria.map((criterion) => ({
      title: pseudonymizeText(criterion.skill, namesToReplace),
      examples: listExamples(criterion.wins, namesToReplace),
      reference: formatReference(criterion),
    })),
    untaggedTitle: getText(
      supportedCriteria.length > 0
        ? 'promotion.document.furtherAchievements'
        : 'promotion.document.achievements',
    ),
    untaggedExamples: listExamples(promotionCase.untaggedWins, namesToReplace),
    footnote: namesToReplace.length > 0 ? getText('promotion.document.codeNameNote') : '',
  };
}
