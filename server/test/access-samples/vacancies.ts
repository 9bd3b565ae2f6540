import { buildPeriod } from '../../../domain/test/support/periods';
import { addNeed, MAY_INSTANTS } from '../support/roster';

const buildOneOff = ({ site }) => ({
  siteId: site.id,
  ...buildPeriod('2027-05-20', '08:00', '16:00'),
});

async function buildIdInput(company) {
  await addNeed(company, { headcount: 2 });
  const [{ id }] = await company.manager.call('listVacancies', MAY_INSTANTS);
  return { id };
}

export default {
  async listVacancies(company) {
    await addNeed(company, { headcount: 2 });
    return MAY_INSTANTS;
  },
  getVacancy: buildIdInput,
  createVacancy: buildOneOff,
  deleteVacancy: async (company) => ({
    id: (await company.manager.call('createVacancy', buildOneOff(company))).id,
  }),
  listVacancyCandidates: buildIdInput,
  listShiftCandidates: ({ shift }) => ({ id: shift.id }),
};
