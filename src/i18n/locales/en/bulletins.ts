export const bulletins = {
  title: 'Bulletins',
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
  dateRange: '{{startDate}} to {{endDate}}',
  weeklySummary: {
    title: 'Weekly summary',
    label: 'Weekly summary, week {{weekNumber}}',
    allAgents: 'All agents',
    workDayCount_one: '{{count}} work day',
    workDayCount_other: '{{count}} work days',
  },
  empty: {
    title: 'No bulletins yet',
    message: 'Each work day becomes a bulletin, filled in and added up from your visits.',
    action: 'Start a work day',
  },
  errors: {
    title: 'Could not generate the PDF',
    timeout: 'The PDF took too long and nothing was changed. Try again.',
    pageCount: 'The PDF came out with the wrong number of pages, so it was discarded. Try again.',
    shareTitle: 'Could not share the PDF',
    share: 'The PDF was generated, but the share sheet did not open. Try again.',
    noReadings: 'There are no ovitrap readings in week {{weekNumber}}. Choose another week.',
  },
};
