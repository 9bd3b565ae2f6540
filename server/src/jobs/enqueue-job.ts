import { sql } from 'kysely';

import type { Db } from '../db/transaction-driver';

/** Jobs carry no payload: each looks up what is due, so a lost or doubled job does no harm. */
export type JobName =
  | 'deliverPushes'
  | 'checkPushReceipts'
  | 'compactShiftCounts'
  | 'deleteExpiredSignInData'
  | 'deleteUnattachedFiles'
  | 'executeAutoFillRuns'
  | 'sendExpiryWarnings'
  | 'sendConfirmationReminders';

/** The job runs only if the transaction commits. */
export async function enqueueJob(db: Db, name: JobName, delaySeconds = 0): Promise<void> {
  await sql`select from graphile_worker.add_job(${name}, max_attempts => 3,
    run_at => now() + make_interval(secs => ${delaySeconds}))`.execute(db);
}
