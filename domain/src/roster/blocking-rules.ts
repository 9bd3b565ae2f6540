import { getErrorMessage } from '../api/errors';
import { type DayNumber, fromDayNumber } from '../time/day-number';
import { formatDayOfMonth } from '../time/format';
import { memoizeZoneLookup } from '../time/memoize-zone-lookup';

import type { DaySpan, PersonFacts, Slot } from './facts';

// Each rule returns its objections in words, and none when it is kept.

export function checkOverlap(slot: Slot, { bookings }: PersonFacts): string[] {
  const overlapping = bookings.find(({ start, end }) => start < slot.end && slot.start < end);
  if (!overlapping) return [];
  return [overlapping.isDraft ? 'Overlaps a draft shift' : getErrorMessage('shift_overlap')];
}

export function checkAccount(_slot: Slot, { active }: PersonFacts): string[] {
  return active ? [] : [getErrorMessage('user_disabled')];
}

export function checkTimeOff(slot: Slot, { approvedTimeOff }: PersonFacts): string[] {
  const isAway = approvedTimeOff.some(
    ({ firstDay, lastDay }) => firstDay <= slot.lastDay && slot.firstDay <= lastDay,
  );
  return isAway ? [getErrorMessage('time_off')] : [];
}

export function checkQualifications(slot: Slot, { qualifications }: PersonFacts): string[] {
  return slot.requiredQualifications.flatMap((name) => {
    const spans = qualifications.filter((qualification) => qualification.name === name);
    const uncoveredDay = findFirstUncoveredDay(spans, slot.firstDay);
    return uncoveredDay > slot.lastDay ? [] : [describeLapse(name, spans, uncoveredDay)];
  });
}

/** A renewal that starts the day after the old one ends leaves no gap, even within a night shift. */
function findFirstUncoveredDay(spans: DaySpan[], fromDay: DayNumber): DayNumber {
  let day = fromDay;
  for (const { firstDay, lastDay } of spans) {
    if (firstDay <= day && day <= lastDay) day = lastDay + 1;
  }
  return day;
}

/** One lapse is described again for every shift that it blocks. */
const formatDayNumber = memoizeZoneLookup((day: DayNumber) => formatDayOfMonth(fromDayNumber(day)));

function describeLapse(name: string, spans: DaySpan[], uncoveredDay: DayNumber): string {
  const endDays = spans.map(({ lastDay }) => lastDay).filter((lastDay) => lastDay < uncoveredDay);
  if (endDays.length > 0) return `${name} ends ${formatDayNumber(Math.max(...endDays), 'utc')}`;
  return spans[0]
    ? `${name} starts ${formatDayNumber(spans[0].firstDay, 'utc')}`
    : `${name} is missing`;
}
