export const bulletins = {
  title: 'Bulletins',
  cardTitle: 'Bulletin',
  kinds: {FAD01: 'FAD-01', LIRAA: 'LIRAa'},
  generate: 'Generate {{kind}} PDF',
  sheetCount_one: '{{count}} sheet',
  sheetCount_other: '{{count}} sheets',
  states: {
    notGenerated: 'Not generated',
    generated: 'Generated {{time}}',
    outdated: 'Outdated',
  },
  outdatedHint: 'This day changed after its PDF was generated. Generate it again and hand it in.',
  outdatedFilter: 'Outdated · {{outdatedCount}}',
  weeklySummary: {
    title: 'Weekly summary',
    label: 'Weekly summary, week {{weekNumber}}',
    busy: 'Generating…',
    prompt: 'Choose who the FAD-07 of week {{weekNumber}} covers.',
  },
  empty: {
    title: 'No bulletins yet',
    message: 'Each work day becomes a bulletin, filled in and added up from your visits.',
    action: 'Open a work day',
  },
  upToDate: {
    title: 'All up to date',
    message: 'No bulletin needs to be generated again.',
    action: 'Show all bulletins',
  },
  errors: {
    title: 'Could not generate the PDF',
    timeout: 'The PDF took too long and nothing was changed. Try again.',
    pageCount: 'The PDF came out with the wrong number of pages, so it was discarded. Try again.',
    share: 'The PDF was generated, but the share sheet did not open. Try again.',
    noReadings: 'There are no ovitrap readings in week {{weekNumber}}. Choose another week.',
  },
};
