import { buildPeriod } from '../../../domain/test/support/periods';

/** Does not overlap the test company's default shift. */
export const THURSDAY_PERIOD = buildPeriod('2027-05-20', '08:00', '16:00');
/** 13:00 in Berlin, four hours after the test clock's initial time. */
const CALL_OUT_END = '2027-05-10T11:00:00Z';

export function addVacancy({ manager, site }) {
  return manager.call('createVacancy', { siteId: site.id, ...THURSDAY_PERIOD });
}

export async function addVacancyOffer(company, userIds?: string[]) {
  const { id } = await addVacancy(company);
  return company.manager.call('offerVacancy', { id, userIds });
}

export function setReadyForDuty(guards) {
  return Promise.all(guards.map((guard) => guard.call('updateProfile', { dutyStatus: 'ready' })));
}

export function buildCallOut({ site }, fields = {}) {
  return { siteId: site.id, headcount: 1, endAt: CALL_OUT_END, ...fields };
}

/** The company's guard asks a new colleague, Jonas Brandt, to take or swap `shift`. */
export async function addExchange({ guard, addUser }, shift, kind = 'handover') {
  const colleague = await addUser();
  const offer = await guard.call('proposeExchange', { id: shift.id, kind, userId: colleague.id });
  return { colleague, offer };
}

/** Resolves to the response, whatever its status. */
export function acceptOffer(guard, { id }, fields = {}) {
  return guard.request('answerOffer', { id, answer: 'accepted', ...fields });
}

export async function getOwnOfferState(guard, { id }) {
  return (await guard.call('getOwnOffer', { id })).state;
}

export async function listPushTitles(device) {
  return (await device.listPushes()).map(({ title }) => title);
}
