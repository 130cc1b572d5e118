export const diary = {
  title: 'Diary',

  questions: {
    wins: 'What went well today?',
    drain: 'What drained you?',
    progress: 'Any progress on your goal?',
    tomorrow: 'How heavy is tomorrow?',
    rest: 'How are you sleeping and resting?',
  },

  recorder: {
    start: 'Start recording',
    resume: 'Resume recording',
    stop: 'Stop recording',
    startShort: 'Record',
    resumeShort: 'Resume',
    stopShort: 'Stop',
    type: 'Type',
    typeInstead: 'Type instead',
    review: 'Review',
    elapsed: 'Recorded time %{time}',
    idleHint:
      'Talk for about five minutes, and the questions tick as you cover them. Your speech becomes text on this phone. No audio is kept or sent.',
    listening: 'Listening…',
  },

  notices: {
    interrupted: 'Recording was interrupted. Your words so far are kept.',
    no_speech: 'Recording paused because nothing was heard.',
    failed: 'Recording stopped unexpectedly. Your words so far are kept. Try again, or type.',
    permission_denied:
      'Steadway needs the microphone to take dictation. Allow it in your phone’s settings, or type.',
    unsupported:
      'This phone cannot transcribe English without sending audio away, so type your diary instead.',
    model_missing:
      'To dictate, this phone needs its offline English speech model. You can type in the meantime.',
    model_downloading:
      'The speech model has been requested, and can take a few minutes. You can type in the meantime.',
    download_failed: 'The speech model could not be downloaded. Check your connection, or type.',
    openSettings: 'Open phone settings',
    download: 'Download the speech model',
  },

  draft: {
    transcript: 'Your day',
    placeholder: 'Write as you would say it',
    nextQuestion: 'Next: %{question}',
    allAnswered: 'All five questions are covered.',
    empty: 'Write or record a few words first.',
    record: 'Record',
    submit: 'Submit',
    earlierDay: 'You began this on %{day}, so it counts for that day.',
    moveToToday: 'Count it for today instead',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'What you said or typed will be removed from this phone.',
  },

  analysis: {
    waitHint: 'Once analysed, it will wait for you on Home.',
    fillInMyself: 'Fill it in myself',
    request: 'Ask the AI coach instead',
    demo: 'Outside the demo, the AI coach fills this in from what you said.',
    lapsed: 'Diary analysis needs a subscription. You can still score the day yourself.',
  },

  confirmation: {
    title: 'How was the day?',
    analysedHint:
      'These answers, and the wins below, are the AI coach’s reading. Adjust anything that is off.',
    manualHint: 'Set the four answers yourself. They count towards your score once you confirm.',
    notMentioned: 'Not in your diary, so please set: %{factors}.',
    win: 'Win %{number}',
    winPlaceholder: 'Something that went well',
    addWin: 'Add a win',
    removeWin: 'Remove win %{number}',
    skills: 'Skills shown by win %{number}',
    noWins: 'Small ones count. It is also fine to have none.',
    confirm: 'Confirm',
  },

  entry: {
    aiSummary: 'Summary by the AI coach',
    summary: 'Summary',
    wins: 'Wins',
    noWins: 'No wins noted in this entry.',
    progress: 'Progress on your goal',
    noProgress: 'Nothing noted in this entry.',
    transcript: 'In your words',
    showAll: 'Show all',
    showLess: 'Show less',
    planTomorrow: 'Add a task for tomorrow',
    planTomorrowHint: 'Get it off your mind before bed',
    edit: 'Edit entry',
    delete: 'Delete entry',
    deleted: 'Diary entry deleted',
    deletedKeepingWins: 'Diary entry deleted. Its wins are kept.',
    missingTitle: 'This entry is gone',
    missingMessage: 'It was deleted, perhaps on another device.',
  },

  home: {
    today: 'Today’s diary',
    not_started: {
      title: 'Nothing recorded yet',
      hint: 'Talk or type for about five minutes.',
      action: 'Start Diary',
    },
    draft: {
      title: 'You have a draft',
      hint: 'It is kept on this phone until you submit it.',
      action: 'Continue Diary',
    },
    recorded: {
      title: 'Today is recorded',
      hint: 'Add another entry if there is more to say.',
      action: 'Add another entry',
    },
    recent: 'Recent entries',
    seeAll: 'See all',
    seeAllLabel: 'See all notes',
    entryTitle: 'Diary · %{day}',
    analysed: 'Your analysis is ready to confirm',
    needsInputs: 'Set the four answers to get your score',
  },
};
