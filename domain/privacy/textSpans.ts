/** Offsets into a text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

const CASED_LETTER_PATTERN = /[\p{Lu}\p{Ll}]/u;

/** False for scripts without case, which attach a name to the neighbouring word. */
export function isCasedLetter(character: string | undefined): boolean {
  return character !== undefined && character !== ' ' && CASED_LETTER_PATTERN.test(character);
}

export function isInsideWord(text: string, { start, end }: TextSpan): boolean {
  return isCasedLetter(text[start - 1]) || isCasedLetter(text[end]);
}

/** Of two spans that overlap, keeps the longer. The result is in text order. */
export function keepLongestSpans<Span extends TextSpan>(spans: Span[], textLength: number): Span[] {
  if (spans.length < 2) return spans;

  const isOffsetTaken = new Uint8Array(textLength);
  const keptSpans: Span[] = [];
  spans.sort((first, second) => second.end - second.start - (first.end - first.start));

  for (const span of spans) {
    // Every kept span is at least as long, so an overlap covers one of this span's ends.
    if (isOffsetTaken[span.start] || isOffsetTaken[span.end - 1]) continue;
    isOffsetTaken.fill(1, span.start, span.end);
    keptSpans.push(span);
  }
  return keptSpans.sort((first, second) => first.start - second.start);
}
