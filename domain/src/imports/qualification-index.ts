import type { Qualification } from '../api/qualifications';
import { getNameKey } from '../qualifications/name-key';

export type QualificationDates = Pick<Qualification, 'grantedOn' | 'validUntil' | 'withdrawnOn'>;

/** Its holder is named by email, because a new person has no id yet. */
export type NewQualification = QualificationDates & { email: string; name: string };

export interface KnownQualification extends NewQualification {
  /** Set if it is stored. */
  id?: string;
  /** The row of the file that last named it. */
  lastRow?: { rowNumber: number; isWithdrawn: boolean };
}

type Query = Partial<QualificationDates> & { email: string; name: string };

function getKey({ email, name, grantedOn, validUntil }: Query, isWithdrawn: boolean): string {
  return [email, getNameKey(name), grantedOn, validUntil, isWithdrawn].join('\n');
}

/** Finds a qualification by whichever of its grant and expiry dates a row gives. */
export function createQualificationIndex() {
  const qualificationByKey = new Map<string, KnownQualification>();

  function addQualification(qualification: KnownQualification): void {
    const { email, name, grantedOn, validUntil, withdrawnOn } = qualification;
    for (const dates of [{}, { grantedOn }, { validUntil }, { grantedOn, validUntil }])
      qualificationByKey.set(
        getKey({ email, name, ...dates }, withdrawnOn !== null),
        qualification,
      );
  }

  /** One that was withdrawn and recorded again exists twice with the same dates, a row for each. */
  function findByDates(query: Query): KnownQualification | undefined {
    const isWithdrawn = Boolean(query.withdrawnOn);
    const inOtherState = qualificationByKey.get(getKey(query, !isWithdrawn));
    const hasItsOwnRow = inOtherState?.lastRow?.isWithdrawn === !isWithdrawn;
    return (
      qualificationByKey.get(getKey(query, isWithdrawn)) ??
      (hasItsOwnRow ? undefined : inOtherState)
    );
  }

  function findQualification(query: Query): KnownQualification | undefined {
    const exactMatch = findByDates(query);
    if (exactMatch || !query.grantedOn) return exactMatch;
    return findByDates({ ...query, validUntil: undefined });
  }

  return { addQualification, findQualification };
}
