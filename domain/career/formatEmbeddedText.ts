import type { CatalogStep } from './templateSchemas';

export function formatEmbeddedText(step: Pick<CatalogStep, 'embedded'>, taskTitle: string): string {
  // A replacer function, because a replacement string would expand `$&` in `taskTitle`.
  return step.embedded.text.replace('{task}', () => `“${taskTitle}”`);
}
