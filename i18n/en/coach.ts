export const coach = {
  title: 'Coach',
  provenance: { ai: 'AI coach', catalog: 'Built-in suggestion', user: 'Written by you' },
  mode: {
    undecided: 'Fitted to your plan and your week',
    granted: 'AI coach. It can make mistakes.',
    declined: 'Built-in suggestions, without AI',
  },
  intro: {
    title: 'One step at a time',
    message:
      'The coach reads your plan and your week, and proposes one concrete step. Nothing enters your planner until you add it.',
  },
  conversationLabel: 'Conversation',
  yourMessage: 'You: %{text}',
  composer: { label: 'Message', placeholder: 'Ask the coach', send: 'Send' },
  openers: {
    step: 'What should I do next?',
    week: 'How does my week look?',
    skills: 'Where is my evidence thin?',
    sponsors: 'Who should I speak to?',
    wellbeing: 'I am exhausted',
  },
  step: {
    proposed: 'Your next step',
    adapted: 'Adapted step',
    scheduled: 'Your step · %{day}',
    followUp: 'How did it go? · %{day}',
    milestone: 'Towards: %{title}',
    embedded: 'During: %{title}',
    deepWork: 'Deep work',
    summary: '%{duration} · %{provenance}',
    addToPlanner: 'Add to planner',
    decline: 'Not this one',
    editLabel: 'Edit step',
    details: 'Details',
    detailsLabel: 'Step details',
    followUpHint: 'The coach asks how it went the morning after.',
    tickedHint: 'Ticked off. The coach follows up the morning after.',
    openTask: 'Move or edit',
  },
  duration: {
    burnout: 'Kept to %{minutes} minutes because your latest burnout score is high.',
    shortened: 'Kept to %{minutes} minutes to suit this week. Make a start and stop there.',
  },
  schedule: {
    title: 'Which day has %{duration}?',
    confirm: 'Add to %{day}',
    today: 'today',
    added: 'Added to your planner for %{day}',
  },
  outcomes: { done: 'Done', partly: 'Partly', no_time: 'No time', skipped: 'Skipped' },
  answers: { done: 'Done', partly: 'Partly', no_time: 'No time', skipped: 'Skip' },
  next: {
    noPlanLeadIn: 'Start here',
    noPlanTitle: 'Plan your next promotion',
    noPlanMessage: 'It takes a minute, and gives the coach milestones to work towards.',
    buildPlan: 'Build my plan',
    completeLeadIn: 'Plan complete',
    completeMessage: 'No milestone is open. Add one, or set a new target.',
    openCareer: 'Open career plan',
    milestoneLeadIn: 'Next milestone',
    getFirstStep: 'Get my first step',
    getNextStep: 'Get next step',
    doneLeadIn: 'Step done',
    doneMessage: 'If something came of it, keep it for your promotion case.',
  },
  milestoneChange: {
    message:
      'This milestone has not fitted three times running. Another may suit this month better.',
    action: 'Try another milestone',
    title: 'Choose a milestone',
    description: 'It moves to the front of your plan. The current one stays for later.',
  },
  editor: {
    editTitle: 'Edit step',
    writeTitle: 'Write your own step',
    textLabel: 'Step',
    textHint: 'Say who, what and when.',
    minutesLabel: 'Estimated time',
    deepWorkHint: 'Goes into your focus hours',
    repeatedError:
      'This is the same as an earlier attempt. Make it smaller, or tie it to other work.',
    obsoleteError:
      'This cannot be saved, because the step was scheduled or replaced in the meantime.',
  },
  report: {
    action: 'Report',
    actionLabel: 'Report this reply',
    reported: 'Reported',
    reasonLabel: 'Reason',
    title: 'Report this reply',
    description:
      'The Steadway team receives this reply, with code names in place of your listed names.',
    reasons: {
      harmful: 'Harmful or unsafe',
      offensive: 'Offensive',
      inaccurate: 'Wrong or misleading',
      other: 'Something else',
    },
    submit: 'Send report',
    sent: 'Thank you. The reply is reported.',
  },
  locked: {
    showHistory: 'Past conversation',
    title: 'The coach is locked',
    message: 'Renew to get new steps. Your plan and your history stay readable.',
  },
  builtIn: {
    step: 'Here is one step that fits your week.',
    stepPending:
      'You already have a step under way. One at a time is enough: the next comes after its follow-up.',
    paused: 'Steps are paused for now. Resume whenever you are ready.',
    noMilestone:
      'A step needs an open milestone. Build your plan, or add a milestone, under Career.',
    noStepLeft:
      'I have no new suggestion for this milestone. Try another milestone from your plan for now.',
    week: '%{weekday} has the most free time in the next seven days. Keep a little of it for your own plan before it fills.',
    weekFull: 'The next seven days are full. Add nothing new, and ask which deadline could move.',
    largestGap:
      'Your largest gap is “%{skill}”: you are at %{current} and the next level asks for %{required}.',
    noGap: 'You rate yourself at the required level in every skill.',
    missingEvidence:
      'No win shows “%{skill}” yet. Look for a piece of current work where someone senior can see it.',
    completeEvidence:
      'Your main skills each have a win behind them. Add a result and a witness to the strongest.',
    noSkills:
      'Your plan has no skills yet. Build it under Career, and I can show where the gaps are.',
    noSponsors:
      'Start with whoever has seen your best work this year. Add them to your sponsor map under Career, and I will tell you when a conversation is due.',
    sponsorOverdue:
      'A conversation with %{name} is overdue. Bring one recent result and one specific request.',
    sponsorNext: 'Nobody is overdue. %{name} is due next, so keep one recent result ready.',
    sponsorRequest: 'You planned to ask: %{request}',
    wellbeing: {
      unknown:
        'Recovery comes first. Protect one evening this week, and pause your steps if you need to. If this has lasted for weeks, it is worth speaking to a doctor.',
      low: 'Your latest score is low, but how you feel counts for more than a number. Protect one evening this week and tell the team in advance.',
      elevated:
        'Your latest score is elevated. Pick a time to stop tonight, and move one task that can wait.',
      high: 'Your latest score is high, so any step stays within ten minutes. Put sleep first, and consider speaking to a doctor or another professional.',
    },
    crisis:
      'I am sorry that things are this hard. Work can wait. Please talk now to someone you trust or to a support line, and call the emergency services if you are in immediate danger.',
    other:
      'Without AI, I can only answer a few things: your next step, your week, your skills and evidence, who to speak to, and your energy. Ask about one of those.',
  },
};
