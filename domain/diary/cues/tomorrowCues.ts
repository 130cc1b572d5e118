import {
  createTerm,
  createTermWithPlurals,
  NUMBER,
  SUBJECT_MATTER,
  TITLE_MARKER,
  type TopicCues,
} from './topicCues';

const WEEKDAY = 'monday|tuesday|wednesday|thursday|friday|saturday|sunday';
const WEEKDAY_POSSESSIVE = 'mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays';
const LOAD = createTerm(`
  busy busier packed rammed slammed stacked jammed crammed swamped heavy heavier full hectic manic
  mad crazy insane mental brutal relentless horrendous nightmare carnage chaos chocka monster beast
  marathon killer grim hell intense booked solid nonstop light lighter quiet quieter calm calmer
  easy easier clear empty free gentle manageable slow doddle breeze civilised civilized relaxed`);
const WORK = createTermWithPlurals(`
  work workload plate calendar diary schedule agenda list inbox meeting call hearing court trial
  tribunal deposition mediation arbitration conference workshop interview presentation pitch pitches
  steerco steering readout kickoff deadline due filing file draft drafting review prep prepare
  present presenting finish submit deliver write deck slide brief memo report proposal bundle
  contract model closing completion signing admin email paperwork client session deliverable witness
  witnesses training timesheet appointment appraisal negotiation submission motion disclosure
  discovery diligence advice audit analysis research visit standup demo board committee invoice
  billing task document lease statement proofread proofreading reading cross office desk`);

export const TOMORROW_CUES: TopicCues = {
  phrases: [
    `${WEEKDAY} is|looks|will|should ... ${LOAD}`,
    `${WEEKDAY_POSSESSIVE} ... ${LOAD}|calendar|diary|schedule|agenda`,
    `${WEEKDAY} ive|weve got`,
    `${WEEKDAY} i|we have`,
    `${LOAD}|big|long day|morning|one ahead|coming`,
    'tomorrow|tomorrows ... big|long|short|normal|tough|rough day|one',
    'big|long|short|normal|tough|rough|early day|one|start tomorrow',
    'tomorrow|tomorrows looks|looking',
    'tomorrow|tomorrows ... worse|awful|horrible|ridiculous|scary|bad|open|same|lot',
    'nothing|lot|lots|loads|much|plenty|again ... tomorrow',
    'job|task|problem|that|waiting|list ... for the morning',
    'morning ive|weve|ill got|be|have|need',
    'when i get in',
    'waiting for me ... morning',
    'dreading|dread ... tomorrow',
    'tomorrow holds|brings',
    'tomorrow|tomorrows ... shaping|promises',
    'minute|moment|second i get in',
    'we|i go again',
  ],
  ambiguousPhrases: [
    'tomorrow|tomorrows|tmrw|tmr|tomorow|tommorow|tommorrow',
    'in the morning|am',
    'come morning',
    'first thing',
    'next day|morning',
    'next working day',
    'next twenty four hours',
    'day ahead',
    'when i wake',
  ],
  contextPhrases: [
    LOAD,
    WORK,
    'back to back',
    'wall to wall',
    'flat out',
    'catch up',
    'to do',
    'day|morning|afternoon off',
    'im off',
    'get through',
    'fit in',
    'too much',
    'all day|again',
    `${NUMBER} hour|hours`,
  ],
  maxContextDistance: 10,
  exclusions: [
    'bank|leaders|world|workforce|firm|lawyer|lawyers|office|city|cities|store|factory of tomorrow',
    'theres|was|were|is no tomorrow',
    'tomorrows world|leaders|lawyers|workforce',
    'project|better|brighter|greener tomorrow',
    `${TITLE_MARKER}|called ... tomorrow|tomorrows`,
    `the tomorrow ${SUBJECT_MATTER}`,
    'until|till|til|since ... in the morning',
    'one|two|three|four|1|2|3|4 in the morning',
    'had|was|were|did|went|spent|woke|earlier|today ... in the morning',
    'first thing this|today|i|he|she|they|that',
    'the first thing',
    `${WEEKDAY_POSSESSIVE} ... was|were`,
  ],
};
