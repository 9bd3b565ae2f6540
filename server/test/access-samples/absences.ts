const buildReport = ({ shift }) => ({ id: shift.id, reason: 'Fever' });

export default {
  async listAbsences(company) {
    await company.guard.call('reportAbsence', buildReport(company));
    return {};
  },
  reportAbsence: buildReport,
  async retractAbsence(company) {
    await company.guard.call('reportAbsence', buildReport(company));
    return { id: company.shift.id };
  },
  releaseShift: ({ shift }) => ({ id: shift.id }),
};
