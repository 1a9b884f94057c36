export const workDays = {
  title: 'Work day',
  form: {
    editTitle: 'Edit work day',
    open: 'Open work day',
    saved: 'Work day saved',
    cycleYear: 'Cycle year',
    dateOutOfRange: 'Choose a date from {{min}} to {{max}}.',
  },
  header: {
    title: 'Bulletin header',
    hint: 'Optional: locality code, zone, stratum',
    localityCode: 'Locality code',
    localityCategory: 'Category',
    zone: 'Zone',
    stratum: 'Stratum (LIRAa)',
    localityType: 'Locality type',
    localityTypes: {SEAT: 'Town seat', OTHER: 'Other'},
    isLocalityCompleted: 'Locality completed',
    yes: 'Yes',
    no: 'No',
    blank: 'Leave blank',
  },
  errors: {
    notFound: 'This work day was deleted.',
  },
};
