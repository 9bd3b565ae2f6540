import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addDraft, listMayEntries } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const oneWeekOnce = { fromDate: '2027-05-10', weekCount: 1, repeatCount: 1 };

it('repeats a shift at the same wall-clock times across a clock change', async () => {
  const { manager, addShift } = await createTestCompany(server);
  const { id } = await addShift({
    ...buildPeriod('2027-10-23', '22:00', '06:00'),
    notes: 'Gate B',
  });

  const { draftIds } = await manager.call('repeatWeekly', { id, repeatCount: 2 });

  expect(
    await Promise.all(draftIds.map((draftId) => manager.call('getDraft', { id: draftId }))),
  ).toMatchObject([
    { startAt: '2027-10-30T20:00:00+00:00', endAt: '2027-10-31T05:00:00+00:00', notes: 'Gate B' },
    { startAt: '2027-11-06T21:00:00+00:00', endAt: '2027-11-07T05:00:00+00:00', notes: 'Gate B' },
  ]);
});

it('copies the shifts and drafts of two weeks into the two weeks after them', async () => {
  const company = await createTestCompany(server);
  await company.addShift(buildPeriod('2027-05-03', '08:00', '16:00'));
  await addDraft(company);

  await company.manager.call('copyWeeks', { fromDate: '2027-05-03', weekCount: 2, repeatCount: 1 });

  expect((await listMayEntries(company)).slice(2)).toMatchObject([
    { date: '2027-05-17', state: 'draft' },
    { date: '2027-05-29', state: 'draft' },
  ]);
});

it('does not copy a cancelled shift', async () => {
  const { manager, addShift } = await createTestCompany(server);
  await manager.call('cancelShift', { id: (await addShift()).id });

  expect(await manager.call('copyWeeks', oneWeekOnce)).toMatchObject({ draftCount: 0 });
});

it('adds nothing when the same week is copied again', async () => {
  const { manager, addShift } = await createTestCompany(server);
  await addShift();
  await manager.call('copyWeeks', oneWeekOnce);

  expect(await manager.call('copyWeeks', oneWeekOnce)).toMatchObject({
    draftCount: 0,
    skippedCount: 1,
  });
});
