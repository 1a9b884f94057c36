export const appLock = {
  title: 'App lock',
  disabledDescription: 'Keeps other people out of your records',
  enabledDescription: 'Asked when the app opens and after 5 minutes away',
  actions: {SET: 'Set a PIN', CHANGE: 'Change PIN', REMOVE: 'Remove PIN'},
  results: {SET: 'PIN set', CHANGE: 'PIN changed', REMOVE: 'PIN removed'},
  prompts: {
    UNLOCK: 'Enter your PIN',
    CURRENT: 'Enter your current PIN',
    NEW: 'Choose a new PIN',
    CONFIRMATION: 'Enter the new PIN again',
  },
  lengthHint: '{{min}} to {{max}} digits',
  retryCountdown: 'Try again in {{countdown}}',
  keypad: {
    deleteDigit: 'Delete last digit',
    digitCount_zero: 'No digits entered',
    digitCount_one: '{{count}} digit entered',
    digitCount_other: '{{count}} digits entered',
  },
  warning: {
    title: 'A PIN cannot be recovered',
    message:
      'If you forget it, the only way back in is to delete all data and restore a backup. Keep a recent one.',
  },
  forgottenPin: {
    action: 'I forgot my PIN',
    message:
      'A PIN cannot be recovered. The only way back in is to delete all data on this phone, then restore a backup. Work that is in no backup will be lost.',
  },
  errors: {
    wrongPin: 'Wrong PIN. Try again.',
    tooManyAttempts: 'Too many wrong attempts',
    mismatch: 'The PINs differ. Start again.',
    verificationTitle: 'Could not check the PIN',
  },
};
