export type ChatTopic = 'crisis' | 'wellbeing' | 'sponsors' | 'skills' | 'step' | 'week' | 'other';

/** In priority order: the first match determines the topic. */
const TOPIC_PATTERNS: readonly (readonly [ChatTopic, RegExp])[] = [
  [
    'crisis',
    /suicid|self[- ]?harm|(kill|hurt|harm)(ing)? myself|end(ing)? (it all|my life)|take my (own )?life|want to die|better off (dead|without me)|can(no|')?t go on(?! (holiday|leave|secondment|vacation|the\b|a\b))|(don'?t|not) want to (live|be alive|wake up)|(no reason to live|not worth living)/,
  ],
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
  const normalizedMessage = message.toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ');
  const match = TOPIC_PATTERNS.find(([, pattern]) => pattern.test(normalizedMessage));
  return match ? match[0] : 'other';
}
