export const backup = {
  databaseError: {
    title: 'Could not open your data',
    causes: {
      FILE_MISSING: 'The data file is no longer on this phone.',
      KEY_MISSING:
        'The phone did not release the key that unlocks your data. Nothing was deleted. Restart the phone and try again.',
      UNREADABLE: 'The data file is damaged or does not match its key. Nothing was deleted.',
      NEWER_VERSION: 'This data was saved by a newer version of Tubito. Update the app to open it.',
    },
  },
};
