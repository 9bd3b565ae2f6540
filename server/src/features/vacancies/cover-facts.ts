import { sql } from 'kysely';

import { groupBy } from '@scheduling/domain/collections/group-by';
import type { InstantRange } from '@scheduling/domain/time/calendar';

import { matchesCompanyRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { loadEntryTimes } from '../roster/entry-times';
import { selectEntriesInRange } from '../roster/roster-entries';
import { selectSiteZone } from '../sites/read-sites';

/** The shifts and drafts that count as cover: those of people who are not disabled. */
function selectStaffing(context: CallerContext, range: InstantRange) {
  const disabledUserIds = context.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId: context.caller.companyId, active: false }));
  return selectEntriesInRange(context, range).where('userId', 'not in', disabledUserIds);
}

function selectOneOffNeeds(context: CallerContext, range: InstantRange) {
  const earlierShifts = selectStaffing(context, range)
    .select(sql`count(*)::integer`.as('count'))
    .where(
      sql<boolean>`id = any(need.earlier_shift_ids)
        and (site_id, start_at, end_at) = (need.site_id, need.start_at, need.end_at)`,
    );
  return context.db
    .selectFrom('oneOffNeeds as need')
    .select(['id', 'siteId', 'startAt', 'endAt'])
    .select(sql<number>`${earlierShifts}`.as('earlierShiftCount'))
    .where('startAt', '>=', range.from)
    .where('startAt', '<', range.to);
}

/** Loads the needs and the staffing that start within `range`, in one round trip. */
export async function loadCoverFacts(
  context: CallerContext,
  range: InstantRange,
  siteIds?: string[],
) {
  const { db, caller } = context;
  const isIncluded = (column: string) => matchesCompanyRows(caller.companyId, column, siteIds);

  const [sites, needs, oneOffNeeds, staffingBySite] = await Promise.all([
    db
      .selectFrom('sites')
      .selectAll()
      .select(selectSiteZone(context))
      .where(isIncluded('id'))
      .orderBy('name')
      .orderBy('id')
      .execute(),
    db.selectFrom('coverNeeds').selectAll().where(isIncluded('siteId')).orderBy('id').execute(),
    selectOneOffNeeds(context, range).where(isIncluded('siteId')).orderBy('id').execute(),
    loadEntryTimes(
      selectStaffing(context, range).where(isIncluded('siteId')),
      'siteId',
      (times) => times,
    ),
  ]);
  const oneOffPosts = oneOffNeeds.map(({ startAt, endAt, ...need }) => ({
    ...need,
    start: Date.parse(startAt),
    end: Date.parse(endAt),
  }));
  return {
    sites,
    needsBySite: groupBy(needs, ({ siteId }) => siteId),
    oneOffPostsBySite: groupBy(oneOffPosts, ({ siteId }) => siteId),
    staffingBySite,
  };
}
