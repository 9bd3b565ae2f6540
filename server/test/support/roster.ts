import { randomUUID } from 'node:crypto';

export const MAY_DATES = { fromDate: '2027-05-01', untilDate: '2027-05-31' };
export const MAY_INSTANTS = { from: '2027-05-01T00:00+02:00', to: '2027-06-01T00:00+02:00' };

/** One guard on Sat 15 May 18:00–02:00, the period of the test company's `buildShift`. */
export const SATURDAY_NEED = {
  weekdays: [6],
  startTime: '18:00',
  endTime: '02:00',
  headcount: 1,
  fromDate: '2027-05-15',
  untilDate: '2027-05-15',
};

export function addNeed({ manager, site }, fields = {}) {
  return manager.call('addCoverNeed', { id: site.id, ...SATURDAY_NEED, ...fields });
}

/** The change that creates a draft from `buildShift(fields)`. */
export function buildDraftCreation({ buildShift }, fields = {}) {
  return { id: randomUUID(), isDraft: true, assignment: buildShift({ notes: '', ...fields }) };
}

/** The change that sets `fields` on a stored shift or draft. */
export function buildUpdate({ id, version, state, ...entry }, fields) {
  const { userId, siteId, startAt, endAt, notes } = { ...entry, ...fields };
  return { id, version, isDraft: !state, assignment: { userId, siteId, startAt, endAt, notes } };
}

export async function addDraft(company, fields = {}) {
  const change = buildDraftCreation(company, fields);
  await company.manager.call('changeRoster', { changes: [change] });
  return company.manager.call('getDraft', { id: change.id });
}

/** May's shifts and drafts, by person and then by start. */
export async function listMayEntries({ manager }) {
  const rows = await manager.call('listBoardRows', { ...MAY_DATES, by: 'person' });
  return rows.flatMap(({ entries }) => entries);
}
