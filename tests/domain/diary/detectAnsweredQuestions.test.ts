import { detectAnsweredQuestions } from '@/domain/diary/detectAnsweredQuestions';
import { DIARY_QUESTIONS } from '@/domain/diary/diaryDraft';

// Invented, model-labelled transcripts.
import sampleCases from './diaryQuestionCases.json';
import idiomaticCases from './idiomaticQuestionCases.json';

function listAnsweredQuestions(transcript: string): string[] {
  const answered = detectAnsweredQuestions(transcript);
  return DIARY_QUESTIONS.filter((_question, index) => answered[index]);
}

describe('detectAnsweredQuestions', () => {
  it('answers no question for an empty transcript', () => {
    expect(detectAnsweredQuestions('')).toEqual([false, false, false, false, false]);
  });

  it.each([
    ['sample', sampleCases],
    ['idiomatic', idiomaticCases],
  ])('agrees with at least 95%% of the labels in the %s set', (_setName, labelledCases) => {
    const agreements = labelledCases.flatMap(({ transcript, expected }) =>
      detectAnsweredQuestions(transcript).map((actual, index) => actual === expected[index]),
    );

    expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThanOrEqual(0.95);
  });

  it.each([
    ['wins', 'The tribunal found in our favour'],
    ['wins', 'we landed the retail account'],
    ['wins', 'No wins today'],
    ['drain', 'that call really took it out of me'],
    ['drain', 'The commute was brutal'],
    ['progress', 'one step closer to senior manager'],
    ['progress', "I haven't touched the promotion stuff"],
    ['tomorrow', "Monday's looking rammed"],
    ['tomorrow', 'two hearings tomorrow'],
    ['rest', 'I tossed and turned'],
    ['rest', 'about five hours last night'],
  ])('answers only %s for "%s"', (question, transcript) => {
    expect(listAnsweredQuestions(transcript)).toEqual([question]);
  });

  it.each([
    'The other side won',
    'We agreed a success fee',
    'My laptop battery drained',
    'I read the partnership agreement',
    "Tomorrow is my sister's birthday",
    'I had two calls in the morning',
    'We put that issue to bed',
    'My trainee looked exhausted',
    'The laptop is staying in the bag',
    'The argument rested on one case',
  ])('answers no question for the near miss "%s"', (transcript) => {
    expect(listAnsweredQuestions(transcript)).toEqual([]);
  });

  it('counts a real cue that follows a near miss', () => {
    expect(listAnsweredQuestions('The rest of the team left, so I will rest')).toEqual(['rest']);
  });

  it('does not match a phrase across the end of a sentence', () => {
    expect(listAnsweredQuestions('The shop was closed. The client rang')).toEqual([]);
  });

  it('ignores case and typographic apostrophes', () => {
    expect(listAnsweredQuestions('I’M SHATTERED')).toEqual(['drain']);
  });
});
