import { addQualification } from '../support/documents';

export default {
  listQualificationNames: () => ({}),
  listQualifications: async (company) => ({ id: (await addQualification(company)).userId }),
  addQualification: ({ guard }) => ({ id: guard.id, name: 'First aid', grantedOn: '2027-01-04' }),
  updateQualification: async (company) => ({
    id: (await addQualification(company)).id,
    validUntil: '2029-01-01',
  }),
  withdrawQualification: async (company) => ({ id: (await addQualification(company)).id }),
};
