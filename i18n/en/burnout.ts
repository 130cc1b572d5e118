export const burnout = {
  score: 'Burnout score',
  noScore: 'No recent score',
  noScoreHint: 'A check-in or a diary gives you one.',
  scoreSummary: 'Burnout score %{score} out of 100, %{band}, %{day}',
  bands: { low: 'Low', elevated: 'Elevated', high: 'High' },
  scaleValue: '%{value} of 10',
  hoursValue: '%{value} h',
  disclaimer:
    'Steadway is a planning and reflection tool, not medical diagnosis or treatment. The score is an indicator from your own answers, and is not clinically validated. If you are worried about your health, speak to a professional.',

  factors: {
    energy: {
      name: 'Energy',
      question: 'How is your energy?',
      minLabel: 'Exhausted',
      maxLabel: 'Full of energy',
      insight: 'Low energy added the most',
      suggestion: 'Get outside for ten minutes of daylight before your first meeting.',
    },
    sleepHours: {
      name: 'Sleep',
      question: 'How long did you sleep?',
      minLabel: 'No sleep',
      maxLabel: '14 hours',
      insight: 'Short sleep added the most',
      suggestion:
        'Choose two nights this week, and spend five minutes on tomorrow’s list before an early bed.',
    },
    workload: {
      name: 'Workload',
      question: 'How heavy is your workload?',
      minLabel: 'Light',
      maxLabel: 'Overwhelming',
      insight: 'Workload added the most',
      suggestion: 'Find one task this week that you can move, shrink or hand over.',
    },
    detachment: {
      name: 'Switching off',
      question: 'How well did you switch off?',
      minLabel: 'Not at all',
      maxLabel: 'Completely',
      insight: 'Not switching off added the most',
      suggestion:
        'Pick one evening, set a time for your last email, and leave the work phone in another room.',
    },
  },

  checkIn: {
    title: 'Check-in',
    slotTitles: { morning: 'Morning check-in', evening: 'Evening check-in' },
    switchFrom: {
      morning: 'Switch to the evening check-in',
      evening: 'Switch to the morning check-in',
    },
    promptHint: 'Four sliders, about 30 seconds',
    note: 'Note (optional)',
    resultTitle: 'Your day so far',
    viewHistory: 'See your history',
  },

  consentOptional: 'The planner, the coach and your career plan work without it.',

  breakdown: {
    title: 'What makes up the score',
    points: '+%{points}',
    rowSummary: '%{name}, %{value}, adds %{points} of %{maxPoints} possible points',
    averaged: 'Each answer is the average of %{count} entries that day.',
  },

  highScore: {
    message:
      'A high score is not a diagnosis. If days like this keep coming, it is worth speaking to a doctor or another professional.',
  },

  warnings: {
    rising_trend: {
      title: 'Your burnout score is rising',
      message: 'Up %{count} points in a week. See why.',
    },
    sustained_high: {
      title: 'Your score has stayed high',
      message: 'High on %{count} of 7 days. Find support.',
    },
  },

  history: {
    title: 'Burnout history',
    period: 'Period',
    periodOption: '%{count} days',
    emptyTitle: 'No scores in this period',
    emptyMessage: 'Each day with a check-in or a diary adds a point to the chart.',
    checkIn: 'Check in',
    addCheckIn: 'Add a check-in',
    chartSummary: {
      one: 'Chart of burnout scores. One score: %{latest} on %{latestDay}.',
      other:
        'Chart of %{count} burnout scores, from %{lowest} to %{highest}. The latest is %{latest} on %{latestDay}.',
    },
    chartHint: 'Touch a day to read it. A gap is a day without a score.',
    previousDay: 'Previous score',
    nextDay: 'Next score',
    average: 'Average',
    highest: 'Highest',
    highDays: 'High days',
    ofDays: 'of %{count} scored',
    entries: 'Entries for %{day}',
    diary: 'Diary',
  },

  insight: {
    title: 'Last seven days',
    tooFewDays:
      'Once %{count} days in a week have a score, this shows what weighs most and one thing to try.',
    noContributor: 'Nothing weighed on you',
    average: 'Your average was %{score} over %{count} days.',
    above: {
      one: 'That is 1 point above your previous four weeks.',
      other: 'That is %{count} points above your previous four weeks.',
    },
    below: {
      one: 'That is 1 point below your previous four weeks.',
      other: 'That is %{count} points below your previous four weeks.',
    },
    level: 'That is level with your previous four weeks.',
    noBaseline: 'There are too few earlier scores to compare it with.',
    suggestionTitle: 'One thing to try',
  },

  formula: {
    title: 'How the score works',
    introduction:
      'Each answer is averaged over the day. These four parts are added up and rounded, and higher means higher risk.',
    workload: '30 × workload ÷ 10',
    energy: '25 × (10 − energy) ÷ 10',
    detachment: '25 × (10 − switching off) ÷ 10',
    sleepHours: '20 × (8 − hours) ÷ 4, kept between 0 and 20',
    bandRange: '%{band} %{min}–%{max}',
  },

  support: {
    title: 'Support lines',
    open: 'Find support',
    openHint: 'Confidential lines in your country',
    introduction:
      'You do not have to be in crisis to call. Steadway keeps no record of who you contact.',
    country: 'Where are you now?',
    otherCountry: 'Somewhere else',
    emergency: 'In immediate danger',
    emergencyServices: 'Emergency services',
    emergencyHint: 'If a life is at risk',
    otherEmergencyHint: 'Works across the EU, and from mobiles in many other countries',
    otherCountryMessage:
      'Steadway has no support lines for this country. A local doctor or your employer’s assistance programme can point you to one.',
    crisisLines: 'Talk to someone now',
    professionLines: 'For your profession',
    call: 'Call %{name} on %{number}',
    visit: 'Open the %{name} website',
    callFailed: 'This device could not start the call. Dial %{number} from a phone.',
    websiteFailed: 'The website could not be opened.',
    employer: {
      title: 'Your employer',
      name: 'Assistance programme',
      description: 'The number you saved',
      removeHint: 'Leave it empty to remove the number.',
      add: 'Add your employer’s number',
      addHint: 'Many firms have a confidential helpline',
      edit: 'Edit your employer’s number',
      sheetTitle: 'Employer’s assistance line',
      number: 'Phone number',
      invalidNumber: 'Enter a phone number, such as +44 20 7946 0000.',
    },
  },

  crisis: {
    title: 'You do not have to carry this alone',
    message:
      'It sounds as though things are very hard. Please talk to someone now. If you are in immediate danger, call the emergency services.',
  },
};
