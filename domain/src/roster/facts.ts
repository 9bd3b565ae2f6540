import type { Qualification } from '../api/qualifications';
import type { Period } from '../shifts/period';
import { type DateRange, type DayNumber, getDayNumber, toDayNumber } from '../time/day-number';

export interface WorkLimits {
  minRestHours: number;
  maxWeekHours: number;
  maxConsecutiveDays: number;
}

/** Both days are included. */
export interface DaySpan {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

/** Working time, in epoch milliseconds. It counts for `day`, its start in the company's zone. */
export interface Booking {
  start: number;
  end: number;
  day: DayNumber;
  isDraft?: boolean;
}

/** A shift that somebody might work. Its span is the days it touches in the site's zone. */
export interface Slot extends Booking, DaySpan {
  requiredQualifications: readonly string[];
}

export interface HeldQualification extends DaySpan {
  name: string;
}

export interface PersonFacts {
  active: boolean;
  /** Ordered by `firstDay`. */
  qualifications: readonly HeldQualification[];
  approvedTimeOff: readonly DaySpan[];
  /** The person's other shifts and drafts around the slot. */
  bookings: readonly Booking[];
}

interface SlotSite {
  timeZone: string | null;
  requiredQualifications: readonly string[];
}

export function toSlot({ startAt, endAt }: Period, site: SlotSite, companyZone: string): Slot {
  const start = Date.parse(startAt);
  const end = Date.parse(endAt);
  const siteZone = site.timeZone ?? companyZone;
  return {
    start,
    end,
    day: getDayNumber(start, companyZone),
    firstDay: getDayNumber(start, siteZone),
    // A shift that ends at midnight does not touch the next day.
    lastDay: getDayNumber(end - 1, siteZone),
    requiredQualifications: site.requiredQualifications,
  };
}

export function toDaySpan({ fromDate, untilDate }: DateRange): DaySpan {
  return { firstDay: toDayNumber(fromDate), lastDay: toDayNumber(untilDate) };
}

export function toHeldQualification({
  name,
  grantedOn,
  validUntil,
  withdrawnOn,
}: Pick<Qualification, 'name' | 'grantedOn' | 'validUntil' | 'withdrawnOn'>): HeldQualification {
  const expiryDay = validUntil ? toDayNumber(validUntil) : Infinity;
  const withdrawalDay = withdrawnOn ? toDayNumber(withdrawnOn) : Infinity;
  return {
    name,
    firstDay: toDayNumber(grantedOn),
    lastDay: Math.min(expiryDay, withdrawalDay - 1),
  };
}
