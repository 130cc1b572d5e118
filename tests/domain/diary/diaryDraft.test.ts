import { getAnsweredQuestions, updateAnsweredQuestions } from '@/domain/diary/diaryDraft';

describe('getAnsweredQuestions', () => {
  it('ticks a question that the user ticked by hand', () => {
    expect(getAnsweredQuestions('', { drain: true })).toEqual([false, true, false, false, false]);
  });

  it('leaves a detected question unticked when the user unticked it', () => {
    expect(getAnsweredQuestions('We won', { wins: false })[0]).toBe(false);
  });
});

describe('updateAnsweredQuestions', () => {
  it('follows the topics that an edit adds and removes', () => {
    const answered = updateAnsweredQuestions(
      [true, false, false, false, false],
      'We won',
      'I slept',
    );

    expect(answered).toEqual([false, false, false, false, true]);
  });

  it('keeps a tick that was set by hand', () => {
    const answered = updateAnsweredQuestions(
      [false, true, false, false, false],
      'A day',
      'One day',
    );

    expect(answered[1]).toBe(true);
  });
});
