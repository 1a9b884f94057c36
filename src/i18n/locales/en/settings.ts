export const settings = {
  title: 'Settings',
  identification: {
    title: 'Identification',
    defaultCycle: 'Default for new work days',
    stateCode: 'State',
    unknownState: 'Enter the state’s two letters, such as MG.',
    note: 'These details are printed in the header of your bulletins.',
    saved: 'Identification saved',
  },
  correction: {
    title: 'Correct your work days too?',
    message:
      'The work days that you already recorded still have the previous details. Keep them as they are if this phone has passed to another agent.',
    accept_one: 'Correct {{count}} work day',
    accept_other: 'Correct {{count, integer}} work days',
    decline: 'Keep them as they are',
  },
  preferences: {
    title: 'Preferences',
    streetMap: 'Street map',
    streetMapDescription: 'Google Maps behind the ovitraps. Uses the internet.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacyTitle: 'What leaves this phone',
    privacy: {
      records:
        'Your records stay on this phone, encrypted. Tubito has no account, server, advertising or analytics.',
      files:
        'They leave only in the bulletins, spreadsheets and backups that you share or save. Those files have no password.',
      streetMap:
        'With the street map on, Google receives the area on screen, your IP address, a device identifier and map usage data. It receives none of your records.',
    },
  },
  backUpFirst: 'Back up first',
  deletion: {
    action: 'Delete all data',
    description: 'Erases every record on this phone',
    title: 'Delete all data?',
    message:
      'Every property, visit, ovitrap and setting is erased from this phone. Only a backup can bring them back.',
    keywordLabel: 'Type {{keyword}} to confirm',
    wrongKeyword: 'Type the word {{keyword}} to continue.',
    confirm: 'Delete all',
    errorTitle: 'Could not delete the data',
  },
};
