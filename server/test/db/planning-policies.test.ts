import { expect, it } from 'vitest';

import { presetRotations } from '@scheduling/domain/rotations/presets';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addExchange, addVacancyOffer } from '../support/offers';
import { addDraft, addNeed } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const INSUFFICIENT_PRIVILEGE = '42501';
const MANAGER_RELATIONS = ['cover_needs', 'one_off_needs', 'drafts', 'rotations'];
const SHARED_RELATIONS = ['time_off', 'absences', 'offers', 'offer_recipients', 'roster_entries'];

const server = await setUpServer();
const company = await createTestCompany(server);
const foreignCompany = await createTestCompany(server);
const { guard, manager } = company;
const shift = await company.addShift();
await addNeed(company);
await addDraft(company, buildPeriod('2027-05-25', '08:00', '16:00'));
await addVacancyOffer(company);
await addExchange(company, shift);
await manager.call('createRotation', { ...presetRotations[0], name: 'Own' });
await guard.call('requestTimeOff', { fromDate: '2027-06-01', untilDate: '2027-06-01' });
await guard.call('reportAbsence', { id: shift.id, reason: 'Fever' });
const uninvolvedGuard = await company.addUser();

it.each([...MANAGER_RELATIONS, ...SHARED_RELATIONS])(
  "shows rows of %s to the company's manager and not to another company's",
  async (relation) => {
    expect(await server.queryAs(manager, `select from ${relation}`)).not.toEqual([]);
    expect(await server.queryAs(foreignCompany.manager, `select from ${relation}`)).toEqual([]);
  },
);

it.each(SHARED_RELATIONS)(
  'shows rows of %s to their guard and not to another',
  async (relation) => {
    expect(await server.queryAs(guard, `select from ${relation}`)).not.toEqual([]);
    expect(await server.queryAs(uninvolvedGuard, `select from ${relation}`)).toEqual([]);
  },
);

it.each([...MANAGER_RELATIONS, 'roster_entries where is_draft'])(
  'hides %s from a guard',
  async (relation) => {
    expect(await server.queryAs(guard, `select from ${relation}`)).toEqual([]);
  },
);

it.each([
  "update offers set state = 'awaiting_approval'",
  'delete from offers',
  "update offer_recipients set answer = 'accepted'",
  "update absences set reason = ''",
])("changes no row under a guard's identity: %s", async (statement) => {
  expect(await server.queryAs(guard, `${statement} returning 1`)).toEqual([]);
});

it('refuses to move a manager to another company under their own identity', async () => {
  const secondManager = await company.addUser({ role: 'manager' });

  const update = server.queryAs(
    secondManager,
    'update users set company_id = $1 where id = caller_id()',
    [foreignCompany.companyId],
  );

  await expect(update).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
});
