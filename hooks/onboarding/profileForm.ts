import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { FUNCTION_FOCUS_AREAS, INDUSTRY_FOCUS_AREAS, PRACTICE_AREAS } from '@/content/career/areas';
import { COUNTRIES } from '@/content/countries';
import { numberTextSchema } from '@/domain/forms/numberText';
import { addArea } from '@/domain/onboarding/areas';
import type { ProfileAnswers } from '@/domain/onboarding/createProfile';
import { type Profile, profileSchema } from '@/domain/profile/schemas';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { getText } from '@/i18n/getText';

export const KNOWN_AREAS = [...PRACTICE_AREAS, ...FUNCTION_FOCUS_AREAS, ...INDUSTRY_FOCUS_AREAS];

const { shape } = profileSchema;
const choiceMessage = getText('common.validation.choice');
const requiredChoiceSchema = z.string().min(1, choiceMessage);

/** What the controls hold. A choice that has not been made is null or ''. */
const inputSchema = z.object({
  profession: shape.profession.nullable(),
  areas: z.array(z.string()),
  typedArea: z.string().trim().max(MAX_TITLE_LENGTH),
  pqeYears: z.string(),
  ladder: shape.ladder,
  currentLevel: z.string(),
  targetLevel: z.string(),
  country: z.string(),
  focusStart: shape.focusStart,
  focusEnd: shape.focusEnd,
  mode: shape.mode,
});

const commonAnswersSchema = profileSchema
  .pick({ focusStart: true, focusEnd: true, mode: true })
  .extend({
    areas: shape.practiceAreas.min(1),
    currentLevel: requiredChoiceSchema,
    targetLevel: requiredChoiceSchema,
    country: requiredChoiceSchema,
  });

const answersSchema = z.discriminatedUnion('profession', [
  commonAnswersSchema.extend({
    profession: z.literal('lawyer'),
    pqeYears: numberTextSchema.pipe(shape.pqeYears.unwrap()),
  }),
  commonAnswersSchema.extend({
    profession: z.literal('consultant'),
    ladder: shape.ladder.refine((ladder) => ladder !== null, choiceMessage),
  }),
]);

function mapAnswersToProfile({ areas, ...answers }: z.infer<typeof answersSchema>): ProfileAnswers {
  return answers.profession === 'lawyer'
    ? { ...answers, practiceAreas: areas, focusAreas: [], ladder: null }
    : { ...answers, focusAreas: areas, practiceAreas: [], pqeYears: null };
}

export const profileFormSchema = inputSchema
  // An area that was typed but not yet added still counts.
  .transform((input) => ({ ...input, areas: addArea(input.areas, input.typedArea, KNOWN_AREAS) }))
  .pipe(answersSchema)
  .refine(({ focusStart, focusEnd }) => focusStart !== focusEnd, {
    path: ['focusEnd'],
    message: getText('onboarding.focusHours.sameTimeError'),
  })
  .transform(mapAnswersToProfile);

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileAnswers>;

/** `regionCode` is the device's region, which is preselected if it is a country. */
export function getInitialFormValues(regionCode: string | null): ProfileFormValues {
  return {
    profession: null,
    areas: [],
    typedArea: '',
    pqeYears: '',
    ladder: null,
    currentLevel: '',
    targetLevel: '',
    country: COUNTRIES.find((country) => country.code === regionCode)?.code ?? '',
    focusStart: '09:00',
    focusEnd: '11:00',
    mode: 'planner',
  };
}

export function getProfileFormValues(profile: Profile): ProfileFormValues {
  return {
    profession: profile.profession,
    areas: profile.profession === 'lawyer' ? profile.practiceAreas : profile.focusAreas,
    typedArea: '',
    pqeYears: String(profile.pqeYears ?? ''),
    ladder: profile.ladder,
    currentLevel: profile.currentLevel,
    targetLevel: profile.targetLevel,
    country: profile.country,
    focusStart: profile.focusStart,
    focusEnd: profile.focusEnd,
    mode: profile.mode,
  };
}
