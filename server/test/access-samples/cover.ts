import { addNeed, SATURDAY_NEED } from '../support/roster';

export default {
  listCoverNeeds: async (company) => ({ id: (await addNeed(company)).siteId }),
  addCoverNeed: ({ site }) => ({ id: site.id, ...SATURDAY_NEED }),
  replaceCoverNeed: async (company) => ({ id: (await addNeed(company)).id, ...SATURDAY_NEED }),
  deleteCoverNeed: async (company) => ({ id: (await addNeed(company)).id }),
};
