import { numberTextSchema } from '@/domain/forms/numberText';
import { noteSchema, taskMinutesSchema, titleSchema } from '@/domain/records/fieldSchemas';
import { getValidationMessage } from '@/i18n/validationMessages';

it('has no message for a valid value', () => {
  expect(getValidationMessage(titleSchema, 'Draft the memo')).toBeUndefined();
});

it('asks for a required text that holds only spaces', () => {
  expect(getValidationMessage(titleSchema, '  ')).toBe('Fill this in to continue.');
});

it('names the length limit', () => {
  expect(getValidationMessage(noteSchema, 'x'.repeat(2001))).toBe(
    'Keep this to 2,000 characters or fewer.',
  );
});

it.each([
  ['', 'Enter a number.'],
  ['ten', 'Enter a number.'],
  ['7,5', 'Enter a whole number.'],
  ['4', 'Enter 5 or more.'],
  ['601', 'Enter 600 or less.'],
])('answers the minutes "%s" with "%s"', (text, expectedMessage) => {
  expect(getValidationMessage(numberTextSchema.pipe(taskMinutesSchema), text)).toBe(
    expectedMessage,
  );
});
