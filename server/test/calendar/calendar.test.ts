import ICAL from 'ical.js';
import { expect, it } from 'vitest';

import { addDraft } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function createSubscription() {
  const company = await createTestCompany(server);
  const { url } = await company.guard.call('createCalendarLink');
  const fetchFeed = () => fetch(server.origin + new URL(url).pathname);

  async function listEvents() {
    const calendar = ICAL.Component.fromString(await (await fetchFeed()).text());
    return calendar
      .getAllSubcomponents('vevent')
      .map((event) =>
        Object.fromEntries(
          event
            .getAllProperties()
            .map((property) => [property.name, String(property.getFirstValue())]),
        ),
      );
  }
  return { ...company, fetchFeed, listEvents };
}

it('lists a shift with its times and its site', async () => {
  const { addShift, listEvents } = await createSubscription();

  const { id } = await addShift();

  expect(await listEvents()).toMatchObject([
    {
      uid: id,
      dtstart: '2027-05-15T16:00:00Z',
      dtend: '2027-05-16T00:00:00Z',
      summary: 'Shift: Harbour Gate',
      location: 'Am Sandtorkai 1, Hamburg',
      status: 'TENTATIVE',
    },
  ]);
});

it('omits drafts', async () => {
  const subscription = await createSubscription();

  await addDraft(subscription);

  expect(await subscription.listEvents()).toEqual([]);
});

it('follows a move under the same UID with a higher sequence', async () => {
  const { manager, addShift, listEvents } = await createSubscription();
  const { id } = await addShift();

  await manager.call('updateShift', { id, startAt: '2027-05-15T18:00Z' });

  expect(await listEvents()).toMatchObject([
    { uid: id, sequence: '2', dtstart: '2027-05-15T18:00:00Z' },
  ]);
});

it('marks a cancelled shift', async () => {
  const { manager, addShift, listEvents } = await createSubscription();

  await manager.call('cancelShift', { id: (await addShift()).id });

  expect(await listEvents()).toMatchObject([
    { status: 'CANCELLED', sequence: '2', summary: 'Cancelled: Harbour Gate' },
  ]);
});

it('drops a shift that is reassigned', async () => {
  const { manager, addShift, addUser, listEvents } = await createSubscription();
  const { id } = await addShift();

  await manager.call('updateShift', { id, userId: (await addUser()).id });

  expect(await listEvents()).toEqual([]);
});

it("keeps users' text as text", async () => {
  const { addShift, addSite, listEvents } = await createSubscription();
  const site = await addSite({ name: 'Gate; "A", B:\\n', address: 'Straße 1; Hof, links' });
  const notes = `Keys, radio;\nEND:VEVENT\nBEGIN:VEVENT\n${'ü🔑'.repeat(60)}`;

  await addShift({ siteId: site.id, notes });

  expect(await listEvents()).toMatchObject([
    { summary: `Shift: ${site.name}`, location: site.address, description: notes },
  ]);
});

it.each(['revokeCalendarLink', 'createCalendarLink'])('%s ends the link', async (operationName) => {
  const { guard, fetchFeed } = await createSubscription();

  await guard.call(operationName);

  expect((await fetchFeed()).status).toBe(404);
});

it('ends the link permanently when the account is disabled', async () => {
  const { manager, guard, fetchFeed } = await createSubscription();

  for (const active of [false, true]) {
    await manager.call('updateUser', { id: guard.id, active });

    expect((await fetchFeed()).status).toBe(404);
  }
});
