import { type Assignment, pickAssignment } from '@scheduling/domain/shifts/assignment';
import { shiftByDays } from '@scheduling/domain/shifts/daily-period';
import { addDays } from '@scheduling/domain/time/calendar';

import type { CallerContext, Input } from '../../operation';
import { getSiteZone } from '../sites/read-sites';

import { createDrafts } from './create-drafts';
import { assertShiftCountAllowed, getEntry, listEntries } from './roster-entries';

function repeatAssignment(
  entry: Assignment & { zone: string },
  intervalDays: number,
  repeatCount: number,
): Assignment[] {
  const periods = Array.from({ length: repeatCount }, (_, index) =>
    shiftByDays(entry, (index + 1) * intervalDays, entry.zone),
  );
  return periods.flat().map((period) => ({ ...pickAssignment(entry), ...period }));
}

export async function copyWeeks(
  context: CallerContext,
  { fromDate, weekCount, repeatCount, siteId, dryRun }: Input<'copyWeeks'>,
) {
  const dayCount = 7 * weekCount;
  const entries = await listEntries(context, {
    fromDate,
    untilDate: addDays(fromDate, dayCount - 1),
    siteId,
  });
  assertShiftCountAllowed(entries.length * repeatCount);
  return createDrafts(
    context,
    entries.flatMap((entry) => repeatAssignment(entry, dayCount, repeatCount)),
    { dryRun },
  );
}

export async function repeatWeekly(
  context: CallerContext,
  { id, repeatCount, dryRun }: Input<'repeatWeekly'>,
) {
  const entry = await getEntry(context, id);
  const zone = await getSiteZone(context, entry.siteId);
  return createDrafts(context, repeatAssignment({ ...entry, zone }, 7, repeatCount), { dryRun });
}
