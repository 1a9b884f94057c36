export const backup = {
  sectionTitle: 'Backup',
  status: {
    none: 'No backup yet',
    noneDescription: 'Your work exists only on this phone.',
    last: 'Last backup',
    overdue: 'Last backup is out of date',
  },
  destinations: {
    SHARE: {
      title: 'Share backup',
      description: 'To your supervisor or yourself',
      success: 'Backup shared',
    },
    DEVICE: {
      title: 'Save to device',
      description: 'In a folder or on an SD card',
      success: 'Backup saved',
    },
  },
  importLink: {title: 'Import files', description: 'Backups and spreadsheets'},
  reminder: {
    message: 'Work from more than {{dayCount}} days ago has no backup. Back up now.',
    title: 'Back up your work',
    subtitle: 'If this phone is lost or breaks, only a backup brings your visits back.',
  },
  exporting: 'Preparing the backup',
  exportErrorTitle: 'Backup not saved',
  errors: {
    notBackup: 'This file is not a Tubito backup.',
    newerVersion: 'This backup was made by a newer version of Tubito. Update the app to import it.',
    damaged: 'This backup is incomplete or damaged. Get a new copy of the file.',
    invalidRecord: 'This backup has a record with an invalid value. Get a new copy of the file.',
    brokenReference:
      'This backup refers to records that are missing from it. Get a new copy of the file.',
    tooLarge:
      'The backup would be larger than {{limitMb}} MB, the most that Tubito can import. Export your visits as CSV from the Dashboard, one period at a time.',
    notRestorable:
      'A record on this phone has an invalid value, so the backup could not be restored. Export your visits as CSV from the Dashboard.',
  },
  restore: {
    confirmTitle: 'Restore the backup of {{agentName}}?',
    confirmMessage:
      '{{summary}}\n\nWork done after this backup will not be in the app. The data that could not be opened is set aside, not deleted.',
    confirm: 'Restore',
    restoring: 'Restoring the backup',
    success: 'Backup restored',
    errorTitle: 'Backup not restored',
    chooseOne: 'Choose one backup. You can import other files after it is restored.',
  },
  reset: {
    action: 'I have no backup',
    title: 'Start again with no data?',
    message:
      'Tubito will open empty, and you will no longer be able to open your properties and visits. If you have not restarted the phone yet, try that first.',
    confirm: 'Start again',
    errorTitle: 'Could not start again',
  },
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
