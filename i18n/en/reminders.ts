export const reminders = {
  title: 'Reminders',
  // This text reaches the lock screen, so it never names a task, a client or a goal.
  notification: {
    step: 'You have something planned for today',
    followUp: 'You have a check-in waiting',
    morningCheckIn: 'Your morning check-in is waiting',
    eveningCheckIn: 'Your evening check-in is waiting',
    diary: 'Take five minutes to close the day',
    review: 'You have a review waiting',
  },
  inApp: {
    step: { title: 'Reminder', message: 'Your step is planned for today.' },
    diary: { title: 'Open the diary', message: 'Five minutes to close the day.' },
  },
  offer: {
    steps: 'For a step and its follow-up',
    checkIns: 'For your two daily check-ins',
    diary: 'For the diary, each evening',
    review: 'For your quarterly review',
    accept: 'Turn on reminders',
    enabled: 'Reminders are on',
    enabledInApp: 'Reminders will show in the app only',
    openSettings: 'Adjust',
  },
  settings: {
    privacy:
      'Reminders never name a task or a client. They are set on this phone only, and can arrive a few minutes late.',
    stepsTitle: 'Coach steps',
    stepsFootnote: 'These stop while you have paused the coach.',
    dailyTitle: 'Every day',
    dailyFootnote: 'A reminder is skipped once you have done it that day.',
    planTitle: 'Career plan',
    weekends: 'Include weekends',
    time: {
      step: 'Step reminder time',
      followUp: 'Follow-up time',
      morningCheckIn: 'Morning time',
      eveningCheckIn: 'Evening time',
      diary: 'Diary time',
      review: 'Review reminder time',
    },
    kind: {
      step: 'Day of a step',
      followUp: 'Morning after a step',
      morningCheckIn: 'Morning check-in',
      eveningCheckIn: 'Evening check-in',
      diary: 'Diary',
      review: 'Quarterly review',
    },
  },
  permission: {
    title: 'Notifications are off',
    message: 'Reminders show inside the app only.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
    schedulingFailed: 'Your phone did not accept every reminder.',
  },
};
