import { addNeed, MAY_DATES } from '../support/roster';

export default {
  listBoardRows: () => ({ ...MAY_DATES, by: 'person' }),
  async getBoardSummary(company) {
    await addNeed(company, { headcount: 2 });
    return MAY_DATES;
  },
};
