export const ai = {
  consent: {
    title: 'Use the AI coach?',
    description:
      'Coaching and diary analysis are written by an AI model from %{provider}. It can make mistakes.',
    sent: 'Sent: your messages and submitted diaries, with your profile, plan, task titles, wins, sponsor notes and recent burnout scores.',
    kept: 'Never sent: audio, calendar event titles, and the names of listed clients and sponsors. Other names go as you wrote them.',
    clientLabel: 'Client names to replace',
    clientPlaceholder: 'Add a client name',
    addClient: 'Add to client list',
    clientCount: {
      one: '1 client is listed and gets a code name.',
      other: '%{count} clients are listed and get code names.',
    },
    noClients: 'No clients are listed yet.',
    demo: 'The demo sends nothing, so it uses built-in suggestions. Create an account to use the AI coach.',
    footnote:
      'Without AI you get built-in suggestions and score your diary yourself. You can change this in Settings.',
    grant: 'Agree and use AI',
    decline: 'Continue without AI',
  },
  progress: {
    coachStep: 'Finding a step that fits your week',
    sendCoachMessage: 'The coach is writing',
    analyseDiary: 'Analysing your diary',
  },
  status: {
    unreachable: {
      title: 'Will analyse when online',
      message: 'This is saved on your phone, and is sent as soon as you are back online.',
    },
    retrying: {
      title: 'Will analyse when online',
      message: 'The AI service did not answer. Trying again shortly.',
    },
    model_failure: {
      title: 'Will analyse when online',
      message:
        'The AI service is not answering. This stays queued, and is tried again when you next open the app.',
    },
    consent_required: {
      title: 'Waiting for your choice',
      message: 'Nothing is sent to the AI until you agree.',
    },
    lapsed: {
      title: 'Waiting for a subscription',
      message: 'This stays queued, and continues when you renew.',
    },
    subscription_required: {
      title: 'Subscription not confirmed',
      message: 'Your account shows no active subscription. This stays queued.',
    },
    quota_exceeded: {
      title: 'Daily limit reached',
      message: 'You have used today’s %{dailyLimit} AI requests. This stays queued for tomorrow.',
    },
    too_long: {
      title: 'Too long to send',
      message:
        'With code names in place, this is over the limit of %{lengthLimit} characters. Shorten it a little.',
    },
    invalid_request: {
      title: 'This cannot be sent',
      message: 'The AI service does not accept this request. Edit it, or check for an app update.',
    },
    no_different_step: {
      title: 'The coach has no new step',
      message: 'It could only repeat earlier advice. Write a version that would work for you.',
    },
  },
  actions: {
    choose: 'Review and choose',
    renew: 'See subscription options',
    discard: 'Discard',
    writeStep: 'Write my own step',
  },
};
