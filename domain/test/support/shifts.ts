import { randomUUID } from 'node:crypto';

import { buildPeriod } from './periods';

export function buildShift(date: string, start: string, end: string, fields = {}) {
  const { siteName = 'Harbour Gate', ...shiftFields } = fields;
  return {
    id: randomUUID(),
    state: 'assigned',
    version: 1,
    siteId: siteName,
    site: { id: siteName, name: siteName },
    ...buildPeriod(date, start, end),
    ...shiftFields,
  };
}
