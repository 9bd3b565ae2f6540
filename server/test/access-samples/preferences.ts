import { NO_TERMS, SATURDAYS_OFF_WISH } from '../support/auto-fill';

const addWish = ({ guard }) => guard.call('addWish', SATURDAYS_OFF_WISH);

export default {
  getWorkingTerms: ({ guard }) => ({ id: guard.id }),
  setWorkingTerms: ({ guard }) => ({ id: guard.id, ...NO_TERMS, maxHours: 160 }),
  async listWishes(company) {
    await addWish(company);
    return {};
  },
  async listPersonWishes(company) {
    await addWish(company);
    return { id: company.guard.id };
  },
  addWish: () => SATURDAYS_OFF_WISH,
  deleteWish: async (company) => ({ id: (await addWish(company)).id }),
};
