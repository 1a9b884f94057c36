export const PROPERTY_TYPES = ['R', 'C', 'TB', 'PE', 'O'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const ACTIVITIES = ['LI', 'LI_T', 'PE', 'T', 'DF', 'PVE', 'LIRAA'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** The abbreviations printed on the forms, which are the same in every language. */
export const ACTIVITY_ABBREVIATIONS: Record<Activity, string> = {
  LI: 'LI',
  LI_T: 'LI+T',
  PE: 'PE',
  T: 'T',
  DF: 'DF',
  PVE: 'PVE',
  LIRAA: 'LIRAa',
};

export const ACTIVITY_FORM_CODES: Record<Activity, number | null> = {
  LI: 1,
  LI_T: 2,
  PE: 3,
  T: 4,
  DF: 5,
  PVE: 6,
  LIRAA: null,
};

export const DEPOSIT_CATEGORIES = ['A1', 'A2', 'B', 'C', 'D1', 'D2', 'E'] as const;
export type DepositCategory = (typeof DEPOSIT_CATEGORIES)[number];

export const VISIT_TYPES = ['NORMAL', 'RECOVERY'] as const;
export type VisitType = (typeof VISIT_TYPES)[number];

export const PENDING_STATUSES = ['NONE', 'CLOSED', 'REFUSED'] as const;
export type PendingStatus = (typeof PENDING_STATUSES)[number];

/** The forms print SEAT (sede) as 1 and OTHER as 2. */
export const LOCALITY_TYPES = ['SEAT', 'OTHER'] as const;
export type LocalityType = (typeof LOCALITY_TYPES)[number];

export const READING_STATUSES = ['OK', 'LOST', 'DRY', 'REMOVED', 'CLOSED'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export const BULLETIN_KINDS = ['FAD01', 'LIRAA'] as const;
export type BulletinKind = (typeof BULLETIN_KINDS)[number];

export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];
