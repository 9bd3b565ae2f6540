import type { ProofRow } from '../api/reports';
import { getStartDate } from '../shifts/daily-period';
import { formatTimeRange } from '../shifts/period';
import { formatDate } from '../time/format';

export const PROOF_COLUMNS = ['Date', 'Time', 'Guard', 'Guard ID', 'Qualifications in force'];

export function describeHeldQualification({
  name,
  grantedOn,
  validUntil,
  recordedByName,
}: ProofRow['qualifications'][number]): string {
  const validity = validUntil
    ? `${formatDate(grantedOn)} to ${formatDate(validUntil)}`
    : `since ${formatDate(grantedOn)}`;
  return `${name}, ${validity}, recorded by ${recordedByName}`;
}

export function toProofCells(row: ProofRow): string[] {
  const lines = [
    ...row.qualifications.map(describeHeldQualification),
    ...row.gaps.map((gap) => `NOT COVERED: ${gap}`),
  ];
  return [
    formatDate(getStartDate(row, row.zone)),
    formatTimeRange(row, row.zone),
    row.userName,
    row.guardId,
    lines.join('\n') || 'None',
  ];
}
