/** Appends `addition` after a space, unless `text` is empty or already ends in whitespace. */
export function appendText(text: string, addition: string): string {
  const needsSeparator = addition !== '' && text !== '' && text === text.trimEnd();
  return needsSeparator ? `${text} ${addition}` : text + addition;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}
