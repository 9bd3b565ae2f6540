import { randomUUID } from 'node:crypto';

import { toCsv } from '../support/imports';
import { createEmail } from '../support/test-company';

const buildPeopleFile = () => toCsv('Name,Email', `Lena Vogt,${createEmail()}`);

async function addRun({ manager }) {
  const runId = randomUUID();
  await manager.call('importPeople', { runId, fileContent: buildPeopleFile() });
  return { id: runId };
}

export default {
  importPeople: () => ({ fileContent: buildPeopleFile() }),
  importSites: () => ({ fileContent: toCsv('Name,Phone', 'Harbour Gate,040 1234') }),
  importShifts: ({ guard }) => ({
    dryRun: true,
    fileContent: toCsv('Email,Site,Date,Start,End', `${guard.email},Harbour Gate,2027-05-20,6,14`),
  }),
  listImportRuns: (company) => addRun(company).then(() => ({})),
  deleteImportRun: addRun,
  downloadImportTemplate: () => ({ kind: 'people' }),
  exportPeople: () => ({ format: 'csv' }),
  exportSites: () => ({ format: 'csv' }),
  exportShifts: () => ({ fromDate: '2027-05-01', untilDate: '2027-05-31' }),
};
