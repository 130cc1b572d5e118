import {
  getInitialFormValues,
  getProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from '@/hooks/onboarding/profileForm';
import { buildConsultantProfile, buildLawyerProfile } from '@/tests/support/builders/profile';

const lawyerValues = getProfileFormValues(buildLawyerProfile());
const consultantValues = getProfileFormValues(buildConsultantProfile());

function listInvalidFields(values: ProfileFormValues) {
  return profileFormSchema.safeParse(values).error?.issues.map((issue) => issue.path[0]) ?? [];
}

describe('profileFormSchema', () => {
  it.each([buildLawyerProfile(), buildConsultantProfile()])(
    'returns the unedited fields of a $profession unchanged',
    (profile) => {
      expect(profile).toMatchObject(profileFormSchema.parse(getProfileFormValues(profile)));
    },
  );

  it('gives a lawyer no consultant fields', () => {
    expect(profileFormSchema.parse({ ...lawyerValues, ladder: 'mbb' })).toMatchObject({
      ladder: null,
      focusAreas: [],
    });
  });

  it('gives a consultant no lawyer fields', () => {
    expect(profileFormSchema.parse({ ...consultantValues, pqeYears: 'invalid' })).toMatchObject({
      pqeYears: null,
      practiceAreas: [],
    });
  });

  it('includes an area that was typed but not added', () => {
    const { practiceAreas } = profileFormSchema.parse({
      ...lawyerValues,
      areas: [],
      typedArea: 'Sports law',
    });

    expect(practiceAreas).toEqual(['Sports law']);
  });

  it('requires an area', () => {
    expect(listInvalidFields({ ...lawyerValues, areas: [] })).toEqual(['areas']);
  });

  it('requires the ladder of a consultant', () => {
    expect(listInvalidFields({ ...consultantValues, ladder: null })).toEqual(['ladder']);
  });

  it('accepts a PQE of 0', () => {
    expect(profileFormSchema.parse({ ...lawyerValues, pqeYears: '0' }).pqeYears).toBe(0);
  });

  it.each(['', '-1', '2.5', '61', 'three'])('rejects the PQE "%s"', (pqeYears) => {
    expect(listInvalidFields({ ...lawyerValues, pqeYears })).toEqual(['pqeYears']);
  });

  it('accepts focus hours that cross midnight', () => {
    expect(listInvalidFields({ ...lawyerValues, focusStart: '22:00', focusEnd: '01:00' })).toEqual(
      [],
    );
  });

  it('rejects focus hours that end when they start', () => {
    expect(listInvalidFields({ ...lawyerValues, focusStart: '09:00', focusEnd: '09:00' })).toEqual([
      'focusEnd',
    ]);
  });
});

describe('getInitialFormValues', () => {
  it("preselects the device's country", () => {
    expect(getInitialFormValues('DE').country).toBe('DE');
  });

  it('preselects nothing for a region that is not a country', () => {
    expect(getInitialFormValues('419').country).toBe('');
  });
});
