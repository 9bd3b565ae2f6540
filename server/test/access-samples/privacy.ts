export default {
  exportOwnData: () => ({}),
  requestDeletion: () => ({}),
  async listDeletionRequests({ guard }) {
    await guard.call('requestDeletion');
    return {};
  },
  completeDeletionRequest: async ({ guard }) => ({ id: (await guard.call('requestDeletion')).id }),
};
