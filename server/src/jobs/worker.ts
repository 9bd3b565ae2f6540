import { parseCronItems, run, type Runner, type Task } from 'graphile-worker';

import { ApiError } from '@scheduling/domain/api/errors';

import { deleteExpiredSignInData } from '../features/auth/delete-expired';
import { executeAutoFillRuns } from '../features/auto-fill/execute-runs';
import { reportServerError } from '../features/crashes/report-error';
import { sendExpiryWarnings } from '../features/credentials/expiry-warnings';
import { deleteUnattachedFiles } from '../features/documents/unattached-files';
import { deliverPushes, resumePushDelivery } from '../features/notifications/deliver-pushes';
import { checkPushReceipts } from '../features/notifications/push-receipts';
import { compactShiftCounts } from '../features/reports/shift-counts';
import { sendConfirmationReminders } from '../features/shifts/confirmation-reminders';
import type { Services } from '../operation';

import type { JobName } from './enqueue-job';
import { superviseRunner } from './supervise-runner';
import { createWorkerLogger } from './worker-logger';

interface Job {
  run: (services: Services) => Promise<void>;
  /** A crontab expression, in UTC. */
  schedule: string;
}

const jobs: Record<JobName, Job> = {
  deliverPushes: { run: deliverPushes, schedule: '* * * * *' },
  checkPushReceipts: { run: checkPushReceipts, schedule: '*/15 * * * *' },
  sendConfirmationReminders: { run: sendConfirmationReminders, schedule: '*/5 * * * *' },
  executeAutoFillRuns: { run: executeAutoFillRuns, schedule: '* * * * *' },
  sendExpiryWarnings: { run: sendExpiryWarnings, schedule: '*/5 * * * *' },
  deleteUnattachedFiles: { run: deleteUnattachedFiles, schedule: '20 * * * *' },
  deleteExpiredSignInData: { run: deleteExpiredSignInData, schedule: '10 3 * * *' },
  compactShiftCounts: { run: compactShiftCounts, schedule: '40 3 * * *' },
};

const JOB_CONCURRENCY = 3;

function createTask(services: Services, name: string, job: Job): Task {
  return async () => {
    try {
      await job.run(services);
    } catch (error) {
      // An ApiError here is an unavailable dependency, which the queue's retry outlasts.
      if (!(error instanceof ApiError)) reportServerError(services, error, name);
      throw error;
    }
  };
}

export function startWorker(services: Services) {
  return superviseRunner(() => startRunner(services), services.logger);
}

async function startRunner(services: Services): Promise<Runner> {
  const entries = Object.entries(jobs);
  await resumePushDelivery(services);
  return run({
    pgPool: services.database.jobPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's result is an unhandled rejection and ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(services.logger),
    taskList: Object.fromEntries(
      entries.map(([name, job]) => [name, createTask(services, name, job)]),
    ),
    parsedCronItems: parseCronItems(
      entries.map(([task, job]) => ({ task, match: job.schedule, options: { maxAttempts: 3 } })),
    ),
  });
}
