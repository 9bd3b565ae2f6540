import { sql } from 'kysely';

import type { Site } from '@scheduling/domain/api/sites';
import { buildCrews, standardTimes } from '@scheduling/domain/rotations/presets';
import { addDays, getDayRange } from '@scheduling/domain/time/calendar';
import { getCompany, getCompanyToday } from '@scheduling/server/src/features/company/company';
import { publishDrafts } from '@scheduling/server/src/features/roster/drafts';
import { applyRotation } from '@scheduling/server/src/features/rotations/rotations';
import type { CallerContext } from '@scheduling/server/src/operation';

import { HISTORY_DAYS } from './sites';

const PUBLISHED_DAYS = 17;
const DRAFTED_DAYS = 21;
const CONFIRMED_DAYS = 8;
const A_MONDAY = '2024-01-01';

/** One for each demo site. The first crew's offset gives the demo guard a night shift today. */
const staffingPlans = [
  { crews: buildCrews('DDNN----', [6, 0, 2, 4]), crewSize: 1 },
  { crews: buildCrews('DDDD----NNNN----', [0, 4, 8, 12]), crewSize: 1 },
  { crews: buildCrews('DDNN----', [1, 3, 5, 7]), crewSize: 1 },
  { crews: buildCrews('DDDD----NNNN----', [2, 6, 10, 14]), crewSize: 2 },
  { crews: buildCrews('SSS----', [0, 3]), crewSize: 1, cycleStartDate: A_MONDAY },
];

export async function seedShifts(
  context: CallerContext,
  guardIds: string[],
  sites: Site[],
): Promise<void> {
  const today = await getCompanyToday(context);
  const fromDate = addDays(today, -HISTORY_DAYS);
  const times = { ...standardTimes, S: { startTime: '10:00', endTime: '18:30' } };
  const unplannedGuardIds = [...guardIds];

  for (const [index, site] of sites.entries()) {
    const { crews = [], crewSize = 0, cycleStartDate = today } = staffingPlans[index] ?? {};
    const staffedCrews = crews.map((crew) => ({
      ...crew,
      userIds: unplannedGuardIds.splice(0, crewSize),
    }));
    await applyRotation(context, {
      siteId: site.id,
      fromDate,
      untilDate: addDays(today, DRAFTED_DAYS),
      cycleStartDate,
      crews: staffedCrews,
      times,
    });
  }
  await publishDrafts(context, { fromDate, untilDate: addDays(today, PUBLISHED_DAYS) });
  await varyShiftStates(context, guardIds[0] ?? '', today);
}

async function varyShiftStates(
  context: CallerContext,
  demoGuardId: string,
  today: string,
): Promise<void> {
  const { timeZone } = await getCompany(context);
  const getDayStart = (dayOffset: number) => getDayRange(addDays(today, dayOffset), timeZone).from;
  const updateShifts = context.db.updateTable('shifts');
  const tonight = sql<boolean>`(user_id = ${demoGuardId} and start_at >= ${getDayStart(0)} and start_at < ${getDayStart(1)})`;

  await updateShifts
    .set({ state: 'confirmed', confirmedAt: sql`start_at - interval '10 days 7 hours'` })
    .where('startAt', '<', getDayStart(CONFIRMED_DAYS))
    .where((eb) => eb.not(tonight))
    .execute();
  await updateShifts
    .set({ notes: 'A late delivery is expected. Check the seal numbers.' })
    .where(tonight)
    .execute();
}
