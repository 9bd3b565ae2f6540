const dates = { fromDate: '2027-05-20', untilDate: '2027-05-21' };

const buildIdInput = async ({ guard }) => ({ id: (await guard.call('requestTimeOff', dates)).id });

export default {
  async listTimeOff(company) {
    await buildIdInput(company);
    return {};
  },
  getTimeOff: buildIdInput,
  requestTimeOff: () => dates,
  withdrawTimeOff: buildIdInput,
  grantTimeOff: ({ guard }) => ({ id: guard.id, ...dates }),
  decideTimeOff: async (company) => ({ ...(await buildIdInput(company)), state: 'approved' }),
};
