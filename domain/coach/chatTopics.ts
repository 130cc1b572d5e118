import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

export type ChatTopic = 'crisis' | 'wellbeing' | 'sponsors' | 'skills' | 'step' | 'week' | 'other';

// The word boundaries exclude "upskill myself", "spend my life" and "send it all".
const CRISIS_PATTERNS = [
  /suicid|self[- ]?harm/,
  /\b(kill|hurt|harm)(ing)? myself/,
  /\bend(ing)? (it all|my (own )?life)\b/,
  /\btak(e|ing) my (own )?life\b(?! back)/,
  /\b(want to|wanna) die\b/,
  /\b(wish i (was|were)|rather be) dead\b|better off (dead|without me)\b/,
  /\bcan( ?no|')?t go on\b(?! (holiday|leave|secondment|vacation|the|a|\w{3,}day)\b)/,
  /(don'?t|not) want to (live|be alive|wake up)/,
  /no reason to live|(not|isn'?t) worth living/,
];

/** In priority order: the first match determines the topic. */
const TOPIC_PATTERNS: readonly (readonly [ChatTopic, RegExp])[] = [
  [
    'wellbeing',
    /burn(t|ed|ing)?[- ]?out|exhaust|\btired|drained|stress|overwhelm|sleep|anxi|energy|switch off/,
  ],
  ['sponsors', /sponsor|mentor|network|advocate|\bwho (should|do|can|could|will)\b/],
  ['skills', /skill|\bgaps?\b|evidence|weak|improve|promotion case|business case/],
  ['step', /\bsteps?\b|what (should|can|do) i do|what(?: is|'?s)? next|work on|milestone|suggest/],
  ['week', /\bweek|\bbusy\b|\btime\b|calendar|capacity|workload|overload|schedule/],
];

/** Keyword matching for the on-device coach, which has no language model. */
export function detectChatTopic(message: string): ChatTopic {
  const text = collapseWhitespace(normalizeSearchText(message));
  if (CRISIS_PATTERNS.some((pattern) => pattern.test(text))) return 'crisis';
  const match = TOPIC_PATTERNS.find(([, pattern]) => pattern.test(text));
  return match ? match[0] : 'other';
}
