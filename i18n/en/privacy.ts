export const privacy = {
  nameErrors: {
    empty: 'Enter a name with at least one letter or digit.',
    tooLong: 'A name can have up to %{limit} characters.',
    duplicate: 'That name is already on your list.',
    clientLimit: 'The list holds up to %{limit} clients. Remove one to add another.',
    tooManyAliases: 'Enter up to %{limit} other names.',
    tooManyFormerNames: 'Up to %{limit} earlier names are kept. Remove one below to rename again.',
  },
  names: {
    aliases: 'Other names (optional)',
    formerNames: 'Earlier names',
    formerNamesHint: 'Still replaced, because your older notes may use them.',
    removeFormerName: 'Stop replacing %{name}',
    sentAs: 'Sent to the AI as %{codeName}',
    removeTitle: 'Remove %{name}?',
    removeMessage:
      'The name stays in your tasks, wins and diary, and will no longer be replaced when that text goes to the AI.',
  },
  clients: {
    title: 'Client list',
    count: { one: '1 client', other: '%{count} clients' },
    hint: 'These names become code names before any text goes to the AI. Names that are not on the list are sent as you wrote them.',
    emptyTitle: 'Keep client names from the AI',
    emptyMessage:
      'List a client and the AI sees only a code name, such as Client-A. Names that are not on the list are sent as you wrote them.',
    add: 'Add a client',
    search: 'Search clients',
    noMatch: 'No client matches that search.',
  },
  clientEditor: {
    newTitle: 'New client',
    editTitle: 'Edit client',
    name: 'Client name',
    nameHint: 'Capitals, accents, spacing and endings such as Ltd or GmbH are covered for you.',
    aliasesHint: 'Short forms, brands or project names. Separate them with commas.',
    remove: 'Remove client',
  },
  picker: {
    label: 'Client (optional)',
    title: 'Choose a client',
    none: 'No client',
    search: 'Search or add a client',
    add: 'Add as a new client',
    emptyHint: 'Type a name to add your first client. The AI sees only its code name.',
  },
  preview: {
    none: 'No listed names found',
    replacement: '%{name} → %{codeName}',
    more: '+%{count} more',
    open: 'Add a name',
    title: 'Hide another name',
    description: 'Names that are not on your list are sent as you wrote them.',
    name: 'Name to hide',
    add: 'Add to list',
    candidates: 'Possible names in your text',
    addCandidate: 'Hide %{name}',
    outgoingText: 'What the AI receives',
  },
  requestLog: {
    title: 'Request log',
    intro:
      'Requests to the AI, exactly as they left this phone. The last %{limit} are kept, and only here.',
    emptyTitle: 'No requests to show',
    emptyMessage:
      'Each time the AI coach or diary analysis is used, you can read here exactly what left this phone.',
    demoMessage:
      'The demo sends nothing. With an account, you can read here exactly what left your phone for the AI.',
    kinds: {
      coachStep: 'Step request',
      sendCoachMessage: 'Coach message',
      analyseDiary: 'Diary analysis',
    },
    stepSummary: 'Your plan and your week, to choose the next step.',
    sentAt: '%{day}, %{time}',
    expand: 'Show everything sent',
    collapse: 'Hide details',
    clear: 'Clear log',
    confirmClear: 'Clear',
    clearTitle: 'Clear the request log?',
    clearMessage:
      'This removes the copies on this phone. It does not recall anything already sent.',
  },
  lock: {
    title: 'App lock',
    subtitle: 'Face, fingerprint or passcode',
    prompt: 'Unlock Steadway',
    enablePrompt: 'Turn on the app lock',
    unavailable: 'Set a passcode in your phone’s settings first.',
    lockedTitle: 'Steadway is locked',
    lockedMessage: 'Use your face, fingerprint or passcode to continue.',
    unlock: 'Unlock',
  },
  screen: {
    title: 'Privacy',
    promiseTitle: 'No ads, no tracking, no data sales',
    promise: 'Your employer has no access to your account.',
    dataTitle: 'Where your data goes',
    phoneTitle: 'Stays on this phone',
    phone:
      'Speech is turned into text here, and no audio is kept. Calendar titles and the request log are never uploaded.',
    storedTitle: 'Stored in the EU',
    stored:
      'Your plan, tasks, check-ins, diary, coach messages and client list are saved to your account with real names. They are encrypted in transit and at rest, but not end to end.',
    aiTitle: 'Sent to %{provider}, if you agree',
    ai: 'Your message or diary text. The coach also gets your profile, plan, task titles, busy minutes, wins, sponsor notes and burnout scores. Listed clients and sponsors become code names first.',
    signInTitle: 'Processed in the US',
    signIn:
      'Google’s Firebase Authentication handles your email address, password and IP address to sign you in.',
    codeNamesNote:
      'Code names do not make a text anonymous. Leave out details that would identify a confidential matter.',
  },
  consents: {
    title: 'Your consent',
    grantedOn: 'Agreed on %{day}',
    withdraw: 'Withdraw consent',
    wellbeing: {
      title: 'Store wellbeing data',
      off: 'Check-ins and the diary ask first',
      grantTitle: 'Store wellbeing data?',
      withdrawTitle: 'Stop storing wellbeing data?',
      withdrawMessage:
        'Check-ins and the diary will ask before saving anything new. Existing entries stay until you delete them or your account.',
    },
    ai: {
      title: 'AI processing',
      off: 'Built-in suggestions only',
      withdrawTitle: 'Stop AI processing?',
      withdrawMessage:
        'Nothing more goes to %{provider}, including requests that are waiting. The coach uses built-in suggestions instead.',
    },
  },
};
