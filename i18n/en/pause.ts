export const pause = {
  title: 'Pause coaching',
  activeTitle: 'Coaching is paused',
  description:
    'No steps or step reminders until you are back. Check-ins, the diary and the planner carry on.',
  reasonLabel: 'Reason',
  reasons: {
    crunch: { title: 'Crunch', description: 'A deal, a trial or a deadline' },
    leave: { title: 'Leave', description: 'Holiday, family or recovery' },
  },
  durationLabel: 'For how long',
  weeks: { one: '1 week', other: '%{count} weeks' },
  resumeDayLabel: 'Back on',
  resumeDayError: 'Choose a day from tomorrow to a year ahead.',
  submit: 'Pause until %{day}',
  end: 'Resume now',
  card: {
    title: 'Paused until %{day}',
    crunch: 'No steps during the crunch',
    leave: 'No steps while you are away',
  },
  return: {
    leadIn: 'Welcome back',
    crunch: 'Any wins from the crunch?',
    leave: 'Any wins to catch up on?',
    message: 'Note them while you still remember.',
    winCount: { one: '1 win added since %{day}.', other: '%{count} wins added since %{day}.' },
    getStep: 'Get one small step',
  },
};
