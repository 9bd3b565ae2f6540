import { runAutoFill } from '../support/auto-fill';
import { MAY_DATES } from '../support/roster';

const buildIdInput = async (company) => ({ id: (await runAutoFill(company)).id });

export default {
  startAutoFill: ({ site }) => ({ ...MAY_DATES, siteIds: [site.id], seed: 7 }),
  async listAutoFillRuns(company) {
    await runAutoFill(company);
    return {};
  },
  stopAutoFill: buildIdInput,
  acceptAutoFill: buildIdInput,
  discardAutoFill: buildIdInput,
};
