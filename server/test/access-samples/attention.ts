export default {
  countPendingReviews: () => ({}),
  async listUrgentVacancies({ manager, site }) {
    const period = { startAt: '2027-05-11T06:00Z', endAt: '2027-05-11T14:00Z' };
    await manager.call('createVacancy', { siteId: site.id, ...period });
    return {};
  },
  async listUrgentUnconfirmedShifts({ addShift }) {
    await addShift({ startAt: '2027-05-11T06:00Z', endAt: '2027-05-11T14:00Z' });
    return {};
  },
  countUrgentDrafts: () => ({}),
  async listCoverageGaps({ manager, site }) {
    await manager.call('updateSite', { id: site.id, requiredQualifications: ['First aid'] });
    return {};
  },
};
