import type { Site } from '@scheduling/domain/api/sites';
import { addDays } from '@scheduling/domain/time/calendar';
import { getCompanyToday } from '@scheduling/server/src/features/company/company';
import { addCoverNeed } from '@scheduling/server/src/features/cover/cover-needs';
import { createSite } from '@scheduling/server/src/features/sites/edit-sites';
import type { CallerContext } from '@scheduling/server/src/operation';

import { FIRST_AID, GUARD_LICENCE } from './credentials';

export const HISTORY_DAYS = 42;

const everyDay = [1, 2, 3, 4, 5, 6, 7];
const days = { weekdays: everyDay, startTime: '06:00', endTime: '18:00', headcount: 1 };
const nights = { weekdays: everyDay, startTime: '18:00', endTime: '06:00', headcount: 1 };

const demoSites = [
  {
    name: 'Harbour Gate',
    address: 'Am Sandtorkai 1, 20457 Hamburg',
    lat: 53.5413,
    lng: 9.9845,
    instructions: 'Sign in at the gatehouse. Walk the fence every two hours, and log every lorry.',
    needs: [days, nights],
  },
  {
    name: 'Northside Clinic',
    address: 'Tangstedter Weg 40, 22417 Hamburg',
    lat: 53.6741,
    lng: 10.0254,
    instructions: 'Keep the ambulance bay clear. The main doors lock at 21:00.',
    requiredQualifications: [GUARD_LICENCE, FIRST_AID],
    needs: [days, nights],
  },
  {
    name: 'Elbe Data Centre',
    address: 'Wendenstraße 408, 20537 Hamburg',
    lat: 53.5508,
    lng: 10.0471,
    needs: [days, nights],
  },
  {
    name: 'Freight Terminal East',
    address: 'Halskestraße 67, 22113 Hamburg',
    lat: 53.5176,
    lng: 10.0859,
    needs: [
      { ...days, headcount: 2 },
      { ...nights, headcount: 2 },
    ],
  },
  {
    name: 'Alster Arcade',
    address: 'Poststraße 9, 20354 Hamburg',
    lat: 53.5527,
    lng: 9.9904,
    needs: [{ weekdays: [1, 2, 3, 4, 5, 6], startTime: '10:00', endTime: '18:30', headcount: 1 }],
  },
];

export async function seedSites(context: CallerContext): Promise<Site[]> {
  const fromDate = addDays(await getCompanyToday(context), -HISTORY_DAYS);
  const sites = [];
  for (const [index, { needs, ...details }] of demoSites.entries()) {
    const site = await createSite(context, {
      requiredQualifications: [GUARD_LICENCE],
      phone: `+49 40 66969 ${900 + index}`,
      ...details,
    });
    for (const need of needs) await addCoverNeed(context, { id: site.id, fromDate, ...need });
    sites.push(site);
  }
  return sites;
}
