export const onboarding = {
  progress: 'Step %{stepNumber} of %{stepCount}',
  account: 'Account and help',
  profession: {
    title: 'What do you do?',
    description: 'Your plan follows the ladder of your profession.',
    lawyer: { title: 'Lawyer', description: 'On the partner track' },
    consultant: { title: 'Consultant', description: 'On the promotion track' },
  },
  practiceAreas: {
    title: 'What do you practise?',
    description: 'Choose one or more practice areas.',
  },
  focusAreas: {
    title: 'What is your focus?',
    description: 'Choose one or more focus areas.',
  },
  areas: {
    groups: {
      practice: 'Practice areas',
      function: 'By function',
      industry: 'By industry',
      custom: 'Added by you',
    },
    typedLabel: 'Another area',
    add: 'Add this area',
  },
  pqe: {
    title: 'How long have you been qualified?',
    description: 'Your post-qualification experience, in whole years.',
    label: 'PQE in years',
    hint: 'Enter 0 if you are a trainee or newly qualified.',
  },
  ladder: {
    title: 'What kind of firm?',
    description: 'The same title means a different grade from one firm to the next.',
    mbb: { title: 'Strategy firm', description: 'McKinsey, BCG, Bain or similar' },
    big4: { title: 'Big Four', description: 'Deloitte, EY, KPMG or PwC' },
    other: { title: 'Another firm', description: 'Boutique, tech or in-house' },
  },
  currentLevel: {
    title: 'Where are you now?',
    description: 'Choose the level closest to your current one.',
  },
  targetLevel: {
    title: 'Where are you heading?',
    description: 'You can change your target later.',
  },
  country: {
    title: 'Where do you work?',
    description: 'Titles, pay ranges and support lines depend on the country.',
  },
  focusHours: {
    title: 'When do you think best?',
    description:
      'Demanding work goes into these focus hours, and the planner hides other tasks while they last.',
    presetsLabel: 'Common choices',
    presets: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
    start: 'Focus starts',
    end: 'Focus ends',
    summary: '%{duration} of focus a day.',
    overnightSummary: '%{duration} of focus a day, ending after midnight.',
    sameTimeError: 'Choose an end time that differs from the start.',
  },
  mode: {
    title: 'How would you like to start?',
    description: 'Both modes keep your burnout score. You can switch at any time.',
    planner: { title: 'Planner', description: 'Your week, with two 30-second check-ins a day' },
    diary: { title: 'Diary', description: 'Talk through your day for five minutes in the evening' },
  },
  wellbeing: {
    title: 'Your wellbeing',
    description: 'Your burnout score comes from what you record about energy, sleep and workload.',
    disclaimer:
      'Steadway is a planning and reflection tool, not medical diagnosis or treatment. If you are worried about your health, speak to a professional.',
    consent: 'I agree to Steadway storing my wellbeing data',
    consentDetail:
      'Check-ins, diary entries and burnout scores are health data. They are stored in the EU and never sold.',
    optional:
      'This is optional, and you can change it in Settings. Only check-ins and the diary need it.',
  },
  calendar: {
    title: 'Plan around your meetings',
    description: 'Your phone will now ask whether Steadway may read your calendar.',
    capacity: {
      title: 'See your real free time',
      description: 'Meetings appear beside your tasks.',
    },
    readOnly: { title: 'Read only', description: 'No event is added or changed.' },
    private: {
      title: 'Titles stay on this phone',
      description: 'The coach sees only busy minutes.',
    },
    footnote: 'The planner also works without your calendar.',
  },
};
