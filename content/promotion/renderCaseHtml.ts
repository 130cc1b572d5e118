import { getText } from '@/i18n/getText';

import type { CaseDocument, CaseExample, EvidenceGroup, SkillRow } from './caseDocument';
import { CASE_STYLES } from './caseStyles';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};
const SKILL_COLUMNS = ['skill', 'start', 'end', 'change', 'required', 'evidence'] as const;
const EMPTY_CELL = '–';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** All text enters the document here, where it is escaped. Empty `text` renders nothing. */
function renderText(tagName: string, text: string, className?: string): string {
  if (text === '') return '';
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escapeHtml(text)}</${tagName}>`;
}

/** Joins the heading to the first block, because WebKit ignores `break-after: avoid`. */
function prependHeading(headingHtml: string, blocks: readonly string[]): string[] {
  const [firstBlock, ...otherBlocks] = blocks;
  return firstBlock
    ? [`<div class="unbroken">${headingHtml}${firstBlock}</div>`, ...otherBlocks]
    : [];
}

function renderSection(title: string, blocks: readonly string[]): string {
  const content = prependHeading(renderText('h2', title), blocks).join('\n');
  return content && `<section>${content}</section>`;
}

function renderHeader({ title, candidateName, facts }: CaseDocument): string {
  const factRows = facts.map(
    ({ label, value }) =>
      `<div class="fact">${renderText('dt', label)}${renderText('dd', value)}</div>`,
  );
  return `<header>
    <div class="masthead">
      ${renderText('span', getText('promotion.document.kind'))}
      ${renderText('span', getText('promotion.document.confidential'))}
    </div>
    ${renderText('h1', title)}
    ${renderText('p', candidateName, 'candidate')}
    <dl class="facts">${factRows.join('')}</dl>
  </header>`;
}

function renderMilestone({ title, month }: CaseDocument['milestones'][number]): string {
  return `<div class="entry">${renderText('p', title, 'content')}${renderText('p', month, 'month')}</div>`;
}

function listMovementCells(movement: SkillRow['movement']): (string | number)[] {
  if (!movement) return [EMPTY_CELL, EMPTY_CELL, EMPTY_CELL];
  const change = movement.endRating - movement.startRating;
  return [
    movement.startRating,
    movement.endRating,
    change > 0 ? `+${change}` : change || EMPTY_CELL,
  ];
}

function renderSkillRow({ skill, movement, requiredRating, evidenceCount }: SkillRow): string {
  const cells = [
    skill,
    ...listMovementCells(movement),
    requiredRating,
    evidenceCount || EMPTY_CELL,
  ];
  return `<tr>${cells.map((cell) => renderText('td', String(cell))).join('')}</tr>`;
}

function renderSkillTable(skillRows: readonly SkillRow[]): string {
  if (skillRows.length === 0) return '';
  const headings = SKILL_COLUMNS.map((column) =>
    renderText('th', getText(`promotion.document.skillColumns.${column}`)),
  );
  return `<table>
    <thead><tr>${headings.join('')}</tr></thead>
    <tbody>${skillRows.map(renderSkillRow).join('')}</tbody>
  </table>
  ${renderText('p', getText('promotion.document.skillsNote'), 'note')}`;
}

function renderExample({ number, month, text, details }: CaseExample): string {
  const detailLines = details.map(
    ({ label, value }) =>
      `<p class="details">${renderText('b', `${label}:`)} ${renderText('span', value)}</p>`,
  );
  return `<div class="entry">
    <p class="number">${number}</p>
    <div class="content">${renderText('p', text)}${detailLines.join('')}</div>
    ${renderText('p', month, 'month')}
  </div>`;
}

function renderEvidenceGroup({ title, examples, reference }: EvidenceGroup): string[] {
  return prependHeading(renderText('h3', title), [
    ...examples.map(renderExample),
    renderText('p', reference, 'note reference'),
  ]);
}

/** Returns a self-contained page: it loads no resource, so it prints offline. */
export function renderCaseHtml(caseDocument: CaseDocument): string {
  const {
    title,
    statement,
    milestones,
    skillRows,
    evidenceGroups,
    untaggedTitle,
    untaggedExamples,
    footnote,
  } = caseDocument;
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${renderText('title', title)}
  <style>${CASE_STYLES}</style>
</head>
<body>
  ${renderHeader(caseDocument)}
  ${renderSection(getText('promotion.document.statement'), [renderText('p', statement)])}
  ${renderSection(getText('promotion.document.milestones'), milestones.map(renderMilestone))}
  ${renderSection(getText('promotion.document.skills'), [renderSkillTable(skillRows)])}
  ${renderSection(getText('promotion.document.evidence'), evidenceGroups.flatMap(renderEvidenceGroup))}
  ${renderSection(untaggedTitle, untaggedExamples.map(renderExample))}
  ${footnote && `<footer>${renderText('p', footnote, 'note')}</footer>`}
</body>
</html>`;
}
