import type { CoverNeed } from '@scheduling/domain/api/cover';
import { formatDate } from '@scheduling/domain/time/format';

export const weekdayOptions = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, index) => ({ value: index + 1, label }),
);

/** "Mon, Tue, from 1 May 2027" */
export function describeNeedDays({ weekdays, fromDate, untilDate }: CoverNeed): string {
  const labels = weekdayOptions
    .filter(({ value }) => weekdays.includes(value))
    .map(({ label }) => label);
  const days = labels.length === weekdayOptions.length ? 'Every day' : labels.join(', ');
  return `${days}, from ${formatDate(fromDate)}${untilDate ? ` to ${formatDate(untilDate)}` : ''}`;
}
