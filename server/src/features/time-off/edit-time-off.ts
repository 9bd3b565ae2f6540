import { ApiError } from '@scheduling/domain/api/errors';
import type { TimeOff } from '@scheduling/domain/api/time-off';
import { touchesDates } from '@scheduling/domain/shifts/daily-period';
import { hasStarted } from '@scheduling/domain/shifts/period';
import { formatCount } from '@scheduling/domain/text/format-count';
import { addDays } from '@scheduling/domain/time/calendar';
import { formatDateRange } from '@scheduling/domain/time/format';

import type { CallerContext, Input } from '../../operation';
import { notifyManagers } from '../notifications/notify-managers';
import { notifyUsers } from '../notifications/notify-users';
import { applyChanges } from '../roster/apply-changes';
import { listEntries } from '../roster/roster-entries';
import { lockUsers } from '../users/lock-users';
import { getUser } from '../users/read-users';

import { getTimeOff } from './read-time-off';

export async function requestTimeOff(
  context: CallerContext,
  input: Input<'requestTimeOff'>,
): Promise<TimeOff> {
  const timeOff = await insertTimeOff(context, context.caller.userId, input);
  await notifyManagers(context, {
    title: `${timeOff.userName} asks for time off`,
    body: formatDateRange(timeOff),
    data: { timeOffId: timeOff.id },
  });
  return timeOff;
}

export async function withdrawTimeOff(
  context: CallerContext,
  input: Input<'withdrawTimeOff'>,
): Promise<void> {
  const { id } = await getTimeOff(context, input);
  await context.db
    .deleteFrom('timeOff')
    .where((eb) => eb.and({ id, state: 'requested' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('already_decided'));
}

export async function grantTimeOff(
  context: CallerContext,
  { id: userId, releaseShifts, ...input }: Input<'grantTimeOff'>,
): Promise<TimeOff> {
  await getUser(context, { id: userId });
  const { id } = await insertTimeOff(context, userId, input);
  return decideTimeOff(context, { id, state: 'approved', releaseShifts });
}

export async function decideTimeOff(
  context: CallerContext,
  { id, state, releaseShifts }: Input<'decideTimeOff'>,
): Promise<TimeOff> {
  await context.db.selectFrom('timeOff').where('id', '=', id).forUpdate().execute();
  const timeOff = await getTimeOff(context, { id });
  if (timeOff.state === state) return timeOff;

  const cancelledCount =
    state === 'approved' && releaseShifts ? await releaseCoveredShifts(context, timeOff) : 0;
  await lockUsers(context, [timeOff.userId]);
  await context.db
    .updateTable('timeOff')
    .set({ state })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();

  const cancellation =
    cancelledCount > 0 ? `. ${formatCount(cancelledCount, 'shift')} cancelled.` : '';
  await notifyUsers(context, [
    {
      userId: timeOff.userId,
      title: `Time off ${state}`,
      body: formatDateRange(timeOff) + cancellation,
      data: { screen: 'time-off' },
    },
  ]);
  return { ...timeOff, state };
}

async function insertTimeOff(
  context: CallerContext,
  userId: string,
  input: Input<'requestTimeOff'>,
): Promise<TimeOff> {
  const row = await context.db
    .insertInto('timeOff')
    .values({ ...input, userId, companyId: context.caller.companyId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getTimeOff(context, row);
}

/** Returns the number of shifts that it cancelled. One that has started is left to the manager. */
async function releaseCoveredShifts(context: CallerContext, timeOff: TimeOff): Promise<number> {
  const entries = await listEntries(context, {
    fromDate: addDays(timeOff.fromDate, -1),
    untilDate: timeOff.untilDate,
    userIds: [timeOff.userId],
  });
  const changes = entries
    .filter((entry) => touchesDates(entry, timeOff, entry.zone) && !hasStarted(entry, context.now))
    .map(({ id, version, state }) => ({
      id,
      version,
      isDraft: state === 'draft',
      assignment: null,
    }));
  await applyChanges(context, changes, { notification: 'none' });
  return changes.filter(({ isDraft }) => !isDraft).length;
}
