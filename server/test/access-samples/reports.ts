import { MAY_DATES } from '../support/roster';

const buildHoursQuery = () => ({ month: '2027-05' });
const buildProofQuery = ({ site }) => ({ siteId: site.id, ...MAY_DATES });

export default {
  listHours: buildHoursQuery,
  getHoursTotal: buildHoursQuery,
  exportHoursCsv: buildHoursQuery,
  exportHoursXlsx: buildHoursQuery,
  listLicensingProof: buildProofQuery,
  exportLicensingProof: buildProofQuery,
  listHolidayRegions: () => ({}),
};
