/** The tables whose rows are a person's own: exported on request, and deleted on erasure. */
export const PERSONAL_TABLES = [
  'qualifications',
  'documents',
  'timeOff',
  'absences',
  'offerRecipients',
  'offers',
  'wishes',
  'workingTerms',
  'notifications',
  'sessions',
] as const;
