import type { ProofRow } from '@scheduling/domain/api/reports';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { PROOF_COLUMNS, toProofCells } from '@scheduling/domain/reports/proof-table';
import { checkQualifications } from '@scheduling/domain/roster/blocking-rules';
import { toHeldQualification, toSlot } from '@scheduling/domain/roster/facts';
import { toInstantRange } from '@scheduling/domain/time/day-number';

import type { CallerContext, Download, Input } from '../../operation';
import { createSpreadsheetDownload } from '../../spreadsheets/spreadsheet-download';
import { getSite, getSiteZone } from '../sites/read-sites';

import { selectCountedShifts } from './counted-shifts';
import { loadRequirementHistory } from './requirement-history';

export async function listLicensingProof(
  context: CallerContext,
  { siteId, ...dates }: Input<'listLicensingProof'>,
): Promise<ProofRow[]> {
  const [site, zone] = await Promise.all([
    getSite(context, { id: siteId }),
    getSiteZone(context, siteId),
  ]);
  const siteShifts = selectCountedShifts(context.db, toInstantRange(dates, zone)).where(
    'siteId',
    '=',
    siteId,
  );
  const [shifts, qualifications, getRequirements] = await Promise.all([
    siteShifts
      .innerJoin('users', 'users.id', 'userId')
      .select(['shifts.id', 'userId', 'startAt', 'endAt', 'fullName as userName', 'guardId'])
      .orderBy('startAt')
      .orderBy('fullName')
      .execute(),
    context.db
      .selectFrom('qualifications')
      .innerJoin('users', 'users.id', 'recordedBy')
      .select([
        'userId',
        'name',
        'grantedOn',
        'validUntil',
        'withdrawnOn',
        'fullName as recordedByName',
      ])
      .where('userId', 'in', siteShifts.select('userId'))
      .orderBy('grantedOn')
      .execute(),
    loadRequirementHistory(context, site),
  ]);
  const qualificationsByUser = groupBy(
    qualifications.map((row) => ({ ...row, ...toHeldQualification(row) })),
    ({ userId }) => userId,
  );

  return shifts.map(({ userId, ...shift }) => {
    const requiredQualifications = getRequirements(shift.startAt);
    const slot = toSlot(shift, { timeZone: zone, requiredQualifications }, zone);
    const held = qualificationsByUser.get(userId) ?? [];
    return {
      ...shift,
      zone,
      qualifications: held
        .filter(
          ({ firstDay, lastDay }) =>
            Math.max(firstDay, slot.firstDay) <= Math.min(lastDay, slot.lastDay),
        )
        .map(({ name, grantedOn, validUntil, recordedByName }) => ({
          name,
          grantedOn,
          validUntil,
          recordedByName,
        })),
      gaps: checkQualifications(slot, {
        active: true,
        qualifications: held,
        approvedTimeOff: [],
        bookings: [],
      }),
    };
  });
}

export async function exportLicensingProof(
  context: CallerContext,
  query: Input<'exportLicensingProof'>,
): Promise<Download> {
  const site = await getSite(context, { id: query.siteId });
  const rows = await listLicensingProof(context, query);
  return createSpreadsheetDownload(context.services, {
    name: `licensing-${query.fromDate}-to-${query.untilDate}`,
    format: 'xlsx',
    rows: [['Site', ...PROOF_COLUMNS], ...rows.map((row) => [site.name, ...toProofCells(row)])],
  });
}
