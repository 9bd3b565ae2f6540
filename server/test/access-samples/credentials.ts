import { addQualification } from '../support/documents';

export default {
  async listExpiringCredentials(company) {
    await addQualification(company, { validUntil: '2027-05-20' });
    return {};
  },
};
