import { defineEndpoints } from './endpoint';
import { pagingFields } from './paging';
import { instant, text, uuid } from './primitives';
import { type Infer, list, nullable, object, oneOf } from './shape';

const change = object({ field: text(), from: nullable(text()), to: nullable(text()) });
export type HistoryChange = Infer<typeof change>;

const historyEntry = object({
  id: uuid,
  occurredAt: instant,
  /** Null for an operator command. */
  actorName: nullable(text()),
  recordType: oneOf(
    'companies',
    'users',
    'sites',
    'shifts',
    'qualifications',
    'documents',
    'time_off',
  ),
  recordId: uuid,
  /** The current name of a qualification or document. */
  recordName: nullable(text()),
  action: oneOf(
    'created',
    'updated',
    'deleted',
    'warned',
    'password_changed',
    'password_reset',
    'second_factor_reset',
    'unlocked',
    'erased',
  ),
  changes: list(change),
});
export type HistoryEntry = Infer<typeof historyEntry>;

export const historyEndpoints = defineEndpoints({
  listHistory: {
    method: 'GET',
    path: '/admin/history',
    access: 'manager',
    summary:
      "List the changes to a record, newest first. A person's include their qualifications and documents.",
    input: object({ recordId: uuid, ...pagingFields }),
    output: list(historyEntry),
    isPaged: true,
  },
});
