import { buildPeriod } from '../../../domain/test/support/periods';
import { addDraft, buildUpdate, MAY_DATES } from '../support/roster';

const thursday = buildPeriod('2027-05-20', '08:00', '16:00');

async function buildDraftSelection(company) {
  await addDraft(company, thursday);
  return MAY_DATES;
}

export default {
  changeRoster: ({ shift }) => ({ changes: [buildUpdate(shift, thursday)] }),
  getDraft: async (company) => ({ id: (await addDraft(company, thursday)).id }),
  listEntryObjections: ({ shift }) => ({ id: shift.id }),
  publishDrafts: buildDraftSelection,
  discardDrafts: buildDraftSelection,
  copyWeeks: () => ({ fromDate: '2027-05-10', weekCount: 1, repeatCount: 1 }),
  repeatWeekly: ({ shift }) => ({ id: shift.id, repeatCount: 2 }),
};
