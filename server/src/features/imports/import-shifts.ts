import { groupBy } from '@scheduling/domain/collections/group-by';
import { matchDaysOff } from '@scheduling/domain/imports/match-days-off';
import type { PlannedDraft } from '@scheduling/domain/imports/match-shifts';
import type { ImportedDayOff, ShiftDirectory } from '@scheduling/domain/imports/shift-resolver';
import { getToday } from '@scheduling/domain/time/calendar';

import { insertRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { insertValidatedDrafts } from '../roster/create-drafts';
import { writeChanges } from '../roster/write-changes';

import { writeInBatches } from './batched-writes';
import { evaluateShifts } from './evaluate-shifts';
import { unwrapOutcome } from './file-tasks';
import { unpackRoster } from './roster-chunks';
import { createImportOperation, type ProgressListener } from './run-import';
import { loadStoredRoster, lockStoredRoster, type StoredRoster } from './stored-roster';

const BATCH_SIZE = 2_000;

async function loadDirectory(context: CallerContext): Promise<ShiftDirectory> {
  const { db, caller, now } = context;
  const [{ timeZone }, people, sites] = await Promise.all([
    getCompany(context),
    db
      .selectFrom('users')
      .select(['id', 'fullName', 'email', 'guardId', 'role'])
      .where('companyId', '=', caller.companyId)
      .orderBy('email')
      .execute(),
    db
      .selectFrom('sites')
      .select(['id', 'name', 'address', 'timeZone'])
      .where('companyId', '=', caller.companyId)
      .orderBy('name')
      .execute(),
  ]);
  return { people, sites, companyZone: timeZone, today: getToday(now, timeZone) };
}

function planTimeOff(daysOff: ImportedDayOff[], stored: StoredRoster, zone: string) {
  return [...groupBy(daysOff, ({ userId }) => userId)].flatMap(([userId, personDaysOff]) =>
    matchDaysOff(personDaysOff, {
      approvedTimeOff: stored.timeOffByUser.get(userId) ?? [],
      entries: stored.entriesByUser.get(userId) ?? [],
      zone,
    }).map((range) => ({ ...range, userId, state: 'approved' as const })),
  );
}

async function saveDrafts(
  context: CallerContext,
  drafts: PlannedDraft[],
  onProgress?: ProgressListener,
) {
  const changes = drafts.flatMap((after) => {
    const before = after.replacedDraft;
    return before
      ? { shiftId: before.id, isDraft: true, before, after, nextVersion: before.version + 1 }
      : [];
  });
  await writeChanges(context, changes);
  await writeInBatches(
    drafts.filter(({ replacedDraft }) => !replacedDraft),
    { batchSize: BATCH_SIZE, onProgress },
    (batch) => insertValidatedDrafts(context, batch),
  );
}

export const importShifts = createImportOperation('shifts', async (context, file, { dryRun }) => {
  const {
    db,
    services,
    caller: { companyId },
  } = context;
  const directory = await loadDirectory(context);
  const outcome = await services.threads.run('readShiftsFile', { file, stored: directory });
  const { preview, roster } = await unpackRoster(unwrapOutcome(outcome));

  if (!dryRun) await lockStoredRoster(context, roster);
  const stored = await loadStoredRoster(context, roster);
  const drafts = await evaluateShifts(context, roster, stored);
  const timeOff = planTimeOff(roster.daysOff, stored, directory.companyZone);

  return {
    preview,
    async saveRows(onProgress) {
      await insertRows(
        db,
        'timeOff',
        timeOff.map((period) => ({ ...period, companyId })),
      );
      await saveDrafts(context, drafts, onProgress);
      return [];
    },
  };
});
