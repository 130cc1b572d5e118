import { getText } from '@/i18n/getText';

import type {
  CaseDocument,
  CaseExample,
  EvidenceGroup,
  LabeledValue,
  SkillRow,
} from './caseDocument';

function joinLines(lines: readonly string[]): string {
  return lines.filter(Boolean).join('\n');
}

function joinParagraphs(paragraphs: readonly string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

function renderSection(title: string, body: string): string {
  return body && joinLines([title.toUpperCase(), body]);
}

function renderLabeledValue({ label, value }: LabeledValue): string {
  return `${label}: ${value}`;
}

function renderSkillRow({ skill, movement, requiredRating: required }: SkillRow): string {
  if (!movement) return getText('promotion.document.unratedSkillLine', { skill, required });
  const { startRating: start, endRating: end } = movement;
  return getText(
    start === end ? 'promotion.document.unchangedSkillLine' : 'promotion.document.skillLine',
    { skill, start, end, required },
  );
}

function renderSkillList(skillRows: readonly SkillRow[]): string {
  if (skillRows.length === 0) return '';
  return joinLines([
    ...skillRows.map((row) => `- ${renderSkillRow(row)}`),
    getText('promotion.document.skillsNote'),
  ]);
}

function renderExample({ number, month, text, details }: CaseExample): string {
  return joinLines([
    `${number}. ${text} (${month})`,
    ...details.map((detail) => `   ${renderLabeledValue(detail)}`),
  ]);
}

function renderEvidenceGroup({ title, examples, reference }: EvidenceGroup): string {
  return joinLines([title, ...examples.map(renderExample), reference]);
}

/** Lines are not wrapped, so that the text can be pasted into a firm's own form. */
export function renderCaseText(caseDocument: CaseDocument): string {
  const {
    title,
    candidateName,
    facts,
    statement,
    milestones,
    skillRows,
    evidenceGroups,
    untaggedTitle,
    untaggedExamples,
    footnote,
  } = caseDocument;
  return joinParagraphs([
    joinLines([title.toUpperCase(), candidateName, ...facts.map(renderLabeledValue)]),
    renderSection(getText('promotion.document.statement'), statement),
    renderSection(
      getText('promotion.document.milestones'),
      joinLines(milestones.map((milestone) => `- ${milestone.title} (${milestone.month})`)),
    ),
    renderSection(getText('promotion.document.skills'), renderSkillList(skillRows)),
    renderSection(
      getText('promotion.document.evidence'),
      joinParagraphs(evidenceGroups.map(renderEvidenceGroup)),
    ),
    renderSection(untaggedTitle, joinLines(untaggedExamples.map(renderExample))),
    footnote,
  ]);
}
