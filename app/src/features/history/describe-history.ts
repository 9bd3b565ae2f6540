import type { HistoryChange, HistoryEntry } from '@scheduling/domain/api/history';
import { toDateTime } from '@scheduling/domain/time/calendar';
import { formatDate } from '@scheduling/domain/time/format';

const recordLabels: Record<HistoryEntry['recordType'], string> = {
  companies: 'Settings',
  users: 'Account',
  sites: 'Site',
  shifts: 'Shift',
  qualifications: 'Qualification',
  documents: 'Document',
  time_off: 'Time off',
};

const actionLabels: Record<HistoryEntry['action'], string> = {
  created: '{record} added',
  updated: '{record} changed',
  deleted: '{record} deleted',
  warned: 'Saved despite a warning',
  password_changed: 'Password changed',
  password_reset: 'Password reset',
  second_factor_reset: 'Second factor reset',
  unlocked: 'Sign-in unlocked',
  erased: 'Personal data erased',
};

/** In the order in which they are shown. Any other field is labelled after its own name. */
const fieldLabels: Record<string, string> = {
  userId: 'Employee',
  siteId: 'Site',
  startAt: 'Start',
  endAt: 'End',
  lat: 'Latitude',
  lng: 'Longitude',
  guardId: 'Guard ID',
  warnDays: 'Days of warning',
};

function describeOutcome({ field, to }: HistoryChange): string | undefined {
  if (field === 'startAt' || field === 'endAt') return 'moved';
  if (field === 'userId') return 'reassigned';
  if (field === 'active') return to === 'true' ? 're-enabled' : 'disabled';
  return (field === 'state' || field === 'review') && to && to !== 'assigned' ? to : undefined;
}

/** "Shift confirmed", "First aid added" */
export function getEntryTitle({ recordType, recordName, action, changes }: HistoryEntry): string {
  const record = recordName ?? recordLabels[recordType];
  const outcome = action === 'updated' && changes.map(describeOutcome).find(Boolean);
  return outcome ? `${record} ${outcome}` : actionLabels[action].replace('{record}', () => record);
}

function getFieldLabel(field: string): string {
  const words = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return fieldLabels[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(field: string, value: string | null, zone: string): string {
  if (value === null) return 'none';
  if (field.endsWith('At')) return toDateTime(value, zone).toFormat('ccc d LLL HH:mm');
  return /(On|Until|Date)$/.test(field) ? formatDate(value) : value;
}

/** One line per change, such as "Start: Tue 11 May 18:00 → Tue 11 May 06:00". */
export function describeChanges({ changes }: HistoryEntry, zone: string): string[] {
  const order = Object.keys(fieldLabels);
  const getRank = ({ field }: HistoryChange) =>
    field in fieldLabels ? order.indexOf(field) : order.length;
  return changes
    .filter(({ field }) => !['state', 'review', 'active'].includes(field))
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ field, from, to }) => {
      const previous = from === null ? '' : `${formatValue(field, from, zone)} → `;
      return `${getFieldLabel(field)}: ${previous}${formatValue(field, to, zone)}`;
    });
}
