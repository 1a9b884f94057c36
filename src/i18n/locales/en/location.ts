export const location = {
  savedWithoutCoordinates: 'Location off – record saved without coordinates.',
  capture: 'Capture location',
  coordinates: 'Coordinates',
  noCoordinates: 'No coordinates',
  accuracy: 'Accuracy {{metres}} m',
  lowAccuracy: 'Low accuracy: {{metres}} m',
  shortAccuracy: '{{metres}} m',
  shortSearching: 'GPS…',
  shortOff: 'No GPS',
  statuses: {
    SEARCHING: 'Searching for GPS…',
    TIMED_OUT: 'No GPS signal yet',
    PERMISSION_DENIED: 'Location access is off',
    UNAVAILABLE: 'The phone’s location is off',
  },
  reason: {
    title: 'Record where you are',
    message:
      'Tubito uses GPS to add coordinates to properties, visits and ovitraps. They stay on this phone and in the files that you share.',
  },
  openSettings: 'Open settings',
  settingsHints: {
    PERMISSION_DENIED: 'Allow location for Tubito in the phone’s settings to record coordinates.',
    UNAVAILABLE: 'Turn on location in the phone’s settings to record coordinates.',
  },
};
