import type { ChoiceOption } from '@/components/ChoiceGroup';
import type { Level } from '@/content/career/ladders';

export function buildLevelOption({ id, label, hint }: Level): ChoiceOption<string> {
  return { value: id, title: label, description: hint };
}
