import { expect, it } from 'vitest';

import { toWorkbook } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const { manager, site } = await createTestCompany(server);

async function previewValues(rowsBySheetName) {
  const { rows } = await manager.call('importShifts', {
    dryRun: true,
    fileContent: await toWorkbook(rowsBySheetName),
    answers: JSON.stringify({ site: site.id, month: '2027-06', 'code:LEAVE': 'timeOff' }),
  });
  return rows.map(({ action, values }) => ({ action, ...values }));
}

it('gives a cell that is merged across days to each day', async () => {
  const June = [
    ['Name', 1, 2, 3, 4],
    ['Amira Haddad', { value: 'Leave', columnSpan: 3 }, null, null, null],
  ];

  expect(await previewValues({ Cover: [['Roster']], June })).toMatchObject(
    ['2027-06-01', '2027-06-02', '2027-06-03'].map((date) => ({ date, isTimeOff: true })),
  );
});

it('gives a cell that is merged down to each row', async () => {
  const June = [
    ['Name', 'Site', 'Date', 'Time'],
    [{ value: 'Amira Haddad', rowSpan: 2 }, { value: site.name, rowSpan: 2 }, '2027-06-01', '6-14'],
    [null, null, '2027-06-02', '6-14'],
  ];

  expect(await previewValues({ June })).toMatchObject(
    Array(2).fill({ action: 'new', fullName: 'Amira Haddad', siteId: site.id }),
  );
});

it('reads no shift in a subheading that is merged across a grid', async () => {
  const June = [
    ['Name', 1, 2],
    [{ value: 'Day team', columnSpan: 3 }, null, null],
    ['Amira Haddad', '6-14', null],
  ];

  expect(await previewValues({ June })).toMatchObject([{ action: 'new', date: '2027-06-01' }]);
});
