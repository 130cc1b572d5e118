// Up to 1,500 characters, ending at a line break if possible, and otherwise at a space.
const BLOCK_PATTERN = /[^]{1,1500}(?:\n|$)|[^]{1,1500} |[^]{1,1500}/gu;

/** The blocks concatenate to `text`. */
export function splitIntoBlocks(text: string): string[] {
  return text.match(BLOCK_PATTERN) ?? [];
}
