/** Every limit on the size, range and rate of requests. Each is set above real use. */
export const limits = {
  jsonBodyBytes: 1_048_576,
  /** Per session, or per address before sign-in. */
  requestsPerMinute: 6_000,
  documentBytes: 10_485_760,
  /** Files that still wait for their document count too. */
  documentsPerPerson: 500,
  photoPixels: 64_000_000,
  /** A larger photo is scaled down to this, not refused. */
  photoEdgePixels: 2_000,
  lineLength: 200,
  notesLength: 2_000,
  tokenLength: 2_048,
  passwordLength: 200,
  idsPerRequest: 5_000,
  pageSize: 5_000,
  rangeDays: 3_660,
  planDays: 400,
  boardDays: 42,
  wishesPerPerson: 200,
  autoFillSeconds: 16,
  headcount: 500,
  shiftsPerOperation: 150_000,
  /** A preview counts every conflict, and describes this many. */
  reportedConflicts: 200,
  importBytes: 20_971_520,
  importUnpackedBytes: 104_857_600,
  importRows: 100_000,
  /** Rows times columns, empty cells included. */
  importCells: 20_000_000,
  importNewPeople: 10_000,
  importShiftsPerPerson: 1_500,
  importCodes: 100,
  importAnswersLength: 8_000,
  earliestYear: 1950,
  latestYear: 2199,
} as const;
