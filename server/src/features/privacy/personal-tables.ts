/** The tables whose rows are a person's own: exported on request, and deleted on erasure. */
export const PERSONAL_TABLES = [
  'qualifications',
  'documents',
  'timeOff',
  'absences',
  'offerRecipients',
  'wishes',
  'workingTerms',
  'notifications',
  'sessions',
] as const;
