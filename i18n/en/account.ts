export const account = {
  title: 'Account',
  help: {
    title: 'Help and legal',
    support: 'Support lines',
    supportSubtitle: 'Someone to talk to',
    terms: 'Terms of use',
    privacyPolicy: 'Privacy policy',
    linkFailed: 'That page could not be opened.',
  },
  export: {
    title: 'Export my data',
    subtitle: 'Every record in one JSON file',
    inProgress: 'Preparing your file',
    failed: 'The export could not be created. Check your free storage and try again.',
  },
  signOut: {
    title: 'Sign out',
    synced: {
      title: 'Sign out?',
      message:
        'Your data is removed from this phone, with any unfinished drafts. Everything you saved returns when you sign in again.',
      confirm: 'Sign out of this phone',
    },
    unsynced: {
      title: 'Some changes are not synced',
      message: {
        one: '1 change exists only on this phone and will be lost. To keep it, reconnect or export your data first.',
        other:
          '%{count} changes exist only on this phone and will be lost. To keep them, reconnect or export your data first.',
      },
      confirm: 'Sign out anyway',
    },
    failed: 'You could not be signed out. Try again.',
  },
  deletion: {
    title: 'Delete account',
    summaryTitle: 'This cannot be undone',
    summary:
      'Your sign-in, plan, tasks, check-ins, diary, wins and client list are deleted from our servers and from this phone. Your reminders are cancelled.',
    subscriptionTitle: 'Cancel your subscription separately',
    subscriptionNote:
      'Deleting your account does not stop the payments. Cancel in the App Store or Google Play.',
    manageSubscription: 'Open store subscriptions',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type %{word} to confirm',
    confirm: 'Delete my account',
    offline: 'You are offline. Connect to delete your account.',
    inProgress: 'Deleting your account',
    failedTitle: 'The deletion has not finished',
    failedMessage:
      'Check your connection and try again. Steadway also tries again each time you open it.',
    signOutNote:
      'If you sign out instead, this phone is cleared, but the account may remain until you sign in and delete it again.',
  },
};
