import { addDays, getToday, toDateTime, toInstant } from '@scheduling/domain/time/calendar';
import { insertRows } from '@scheduling/server/src/db/expressions';
import { createSite } from '@scheduling/server/src/features/sites/sites';
import type { CallerContext } from '@scheduling/server/src/operation';

const demoSites = [
  { name: 'Harbour Gate', address: 'Am Sandtorkai 1, 20457 Hamburg', lat: 53.5413, lng: 9.9845 },
  {
    name: 'Northside Clinic',
    address: 'Tangstedter Weg 40, 22417 Hamburg',
    lat: 53.6741,
    lng: 10.0254,
  },
  {
    name: 'Elbe Data Centre',
    address: 'Wendenstraße 408, 20537 Hamburg',
    lat: 53.5508,
    lng: 10.0471,
  },
  {
    name: 'Freight Terminal East',
    address: 'Halskestraße 67, 22113 Hamburg',
    lat: 53.5176,
    lng: 10.0859,
  },
];

const CREW_PATTERN = 'DDNN----';
const CREW_COUNT = 4;
const FIRST_DAY = -35;
const LAST_DAY = 21;
const LAST_CONFIRMED_DAY = 8;

export async function seedShifts(
  context: CallerContext,
  guardIds: string[],
  zone: string,
): Promise<void> {
  const { db, now, caller } = context;
  const shifts = [];
  for (const [siteIndex, demoSite] of demoSites.entries()) {
    const site = await createSite(context, demoSite);
    const crew = guardIds.slice(siteIndex * CREW_COUNT, (siteIndex + 1) * CREW_COUNT);
    for (const [crewIndex, userId] of crew.entries()) {
      for (let day = FIRST_DAY; day <= LAST_DAY; day++) {
        const code = CREW_PATTERN.at((day + 2 + crewIndex * 2) % CREW_PATTERN.length);
        if (code === '-') continue;
        const start = toDateTime(addDays(getToday(now, zone), day), zone).set({
          hour: code === 'D' ? 6 : 18,
        });
        const isConfirmed = day <= LAST_CONFIRMED_DAY && !(day === 0 && crewIndex === 0);
        const state = isConfirmed ? ('confirmed' as const) : ('assigned' as const);
        shifts.push({
          companyId: caller.companyId,
          createdBy: caller.userId,
          userId,
          siteId: site.id,
          startAt: toInstant(start),
          endAt: toInstant(start.plus({ hours: 12 })),
          notes: day === 0 ? 'A late delivery is expected. Check the seal numbers.' : '',
          state: day === -2 ? ('cancelled' as const) : state,
          confirmedAt: isConfirmed ? toInstant(start.minus({ days: 10 })) : null,
        });
      }
    }
  }
  await insertRows(db, 'shifts', shifts);
}
