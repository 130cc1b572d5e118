export const home = {
  tabs: { Home: 'Home', Coach: 'Coach', Career: 'Career', Tools: 'Tools' },
  mode: { label: 'Home mode', planner: 'Planner', diary: 'Diary' },
  notes: 'Notes',
  settings: 'Settings',
  dismissPrompt: 'Dismiss: %{title}',
  quickAdd: {
    open: 'Quick add',
    title: 'Add',
    task: 'Task',
    taskHint: 'Plan a piece of work',
    checkIn: 'Check-in',
    checkInHint: 'Four sliders, 30 seconds',
    diary: 'Diary',
    diaryHint: 'Talk or type through your day',
    win: 'Win',
    winHint: 'Keep it for your promotion case',
  },
};
