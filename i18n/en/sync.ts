export const sync = {
  notSynced: 'Not synced',
  pending: 'Waiting to sync',
  notices: {
    offline: 'You are offline. Changes will sync later.',
    unreachable: 'Steadway cannot be reached. Changes are saved on this phone and will sync later.',
    refused: {
      one: 'One change could not be added to your account. It is still on this phone.',
      other: '%{count} changes could not be added to your account. They are still on this phone.',
    },
    writeFailedTitle: 'Cannot save on this phone',
    writeFailed:
      'Storage may be full. Free up some space before you close Steadway, or your latest changes could be lost.',
  },
  status: {
    title: 'Sync now',
    running: 'Syncing',
    offline: 'Offline',
    failed: 'Steadway could not be reached',
    synced: 'Everything is up to date',
    unreadable: 'Update Steadway to see some items from your other devices',
    refused: { one: '1 change not synced', other: '%{count} changes not synced' },
    pending: { one: '1 change waiting to sync', other: '%{count} changes waiting to sync' },
  },
  firstPull: {
    title: 'Opening your account',
    message: 'This happens once on each phone. After that, Steadway also works offline.',
    progressLabel: 'Download progress',
    progress: { one: '1 item downloaded', other: '%{formattedCount} items downloaded' },
    failedTitle: 'Your account could not be opened',
    failed: 'Steadway could not be reached. Check your connection, then retry.',
    offline: 'You are offline. Connect to the internet once to bring your account to this phone.',
    signOut: 'Sign out',
  },
  recovery: {
    failed: {
      title: 'Your data could not be opened',
      message:
        'Steadway could not read what is stored on this phone. Nothing has been removed. If retrying does not help, restart the phone.',
    },
    newer_version: {
      title: 'Update Steadway',
      message:
        'A newer version of Steadway saved the data on this phone. Update the app to open it. Nothing has been removed.',
    },
    reset: 'Download my data again',
    resetTitle: 'Download your data again?',
    resetMessage:
      'This replaces what is on this phone with the copy in your account. Drafts and changes that have not synced will be lost.',
    resetConfirm: 'Replace data on this phone',
    attemptFailed: 'That did not work. The data still cannot be opened.',
  },
};
