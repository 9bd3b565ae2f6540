import {
  acceptOffer,
  addExchange,
  addVacancy,
  addVacancyOffer,
  buildCallOut,
  setReadyForDuty,
} from '../support/offers';

const buildIdInput = async (company) => ({ id: (await addVacancyOffer(company)).id });

async function buildListInput(company) {
  await addVacancyOffer(company);
  return {};
}

async function buildCallOutInput(company) {
  await setReadyForDuty([company.guard]);
  return buildCallOut(company);
}

export default {
  offerVacancy: async (company) => ({ id: (await addVacancy(company)).id }),
  claimVacancy: async (company) => ({ id: (await addVacancyOffer(company)).vacancyId }),
  startCallOut: buildCallOutInput,
  endCallOut: async (company) => ({
    id: (await company.manager.call('startCallOut', await buildCallOutInput(company))).id,
  }),
  async listEligibleColleagues({ shift, addUser }) {
    await addUser();
    return { id: shift.id };
  },
  proposeExchange: async ({ shift, addUser }) => ({
    id: shift.id,
    kind: 'swap',
    userId: (await addUser()).id,
  }),
  async decideExchange(company) {
    const { colleague, offer } = await addExchange(company, company.shift);
    await acceptOffer(colleague, offer);
    return { id: offer.id, isApproved: true };
  },
  listOwnOffers: buildListInput,
  getOwnOffer: buildIdInput,
  answerOffer: async (company) => ({ ...(await buildIdInput(company)), answer: 'accepted' }),
  withdrawOffer: async (company) => ({ id: (await addExchange(company, company.shift)).offer.id }),
  listManagedOffers: buildListInput,
  getManagedOffer: buildIdInput,
};
