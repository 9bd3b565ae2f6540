import { type ExpressionBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { DB } from '../../db/schema';
import type { Db } from '../../db/transaction-driver';

export function buildSiteJson({ ref }: ExpressionBuilder<DB, 'sites'>) {
  return jsonBuildObject({
    id: ref('sites.id'),
    companyId: ref('sites.companyId'),
    name: ref('sites.name'),
    address: ref('sites.address'),
    lat: ref('sites.lat'),
    lng: ref('sites.lng'),
    timeZone: ref('sites.timeZone'),
    requiredQualifications: ref('sites.requiredQualifications'),
    instructions: ref('sites.instructions'),
    phone: ref('sites.phone'),
  });
}

export function selectShiftsWithSite(db: Db) {
  return db
    .selectFrom('shifts')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .selectAll('shifts')
    .select((eb) => buildSiteJson(eb).as('site'));
}
