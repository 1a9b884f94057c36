export const labResults = {
  title: 'Lab results',
  status: 'Samples shown',
  awaiting_zero: 'Waiting',
  awaiting_one: 'Waiting · {{count}}',
  awaiting_other: 'Waiting · {{count, integer}}',
  examined: 'With result',
  sampleTitle_one: 'Sample {{sampleNumber}} · tube {{tubeStart}}',
  sampleTitle_other: 'Sample {{sampleNumber}} · tubes {{tubeStart}} to {{tubeEnd}}',
  openVisit: 'Opens the visit',
  negative: 'Negative',
  positive: 'Positive',
  albopictus: 'Ae. albopictus',
  clear: 'Clear',
  search: {
    open: 'Search samples',
    close: 'Close search',
    placeholder: 'Tube, sample, address or agent',
  },
  noMatch: {
    title: 'No sample found',
    AWAITING: 'Check what you typed, or look under “With result”.',
    EXAMINED: 'Check what you typed, or look under “Waiting”.',
    showAll: 'Show all samples',
  },
  empty: {
    AWAITING: {
      title: 'No samples waiting',
      message: 'Samples added to a visit wait here until you enter the lab’s result.',
    },
    EXAMINED: {
      title: 'No results yet',
      message: 'Under “Waiting”, mark each sample as negative or positive for Aedes aegypti.',
    },
  },
};
