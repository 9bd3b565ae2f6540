import { expect } from '@playwright/test';

import { buildPeriod } from '../domain/test/support/periods';
import { addDraft, addNeed, listMayEntries } from '../server/test/support/roster';

import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { getButton, getText } from './support/screens';

const tuesday = buildPeriod('2027-05-11', '08:00', '16:00');

const getTile = (page, description: string) => getButton(page, new RegExp(`^${description}`));

/** Opens the week of 10 May with rows for Amira Haddad and Jonas Brandt. */
async function openBoard(company, openApp, options = {}) {
  await company.addUser();
  return openApp(company.manager, { path: '/manage/plan', ...options });
}

async function getCellCenter(page, rowName: string, day: string) {
  const row = await page.getByRole('group', { name: rowName }).boundingBox();
  const column = await getButton(page, new RegExp(`^${day}:`)).boundingBox();
  return { x: column.x + column.width / 2, y: row.y + row.height / 2 };
}

async function dragTile(page, description: string, rowName: string, day: string) {
  await getTile(page, description).hover();
  await page.mouse.down();
  const { x, y } = await getCellCenter(page, rowName, day);
  await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

async function pressKeys(page, keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

function expectStoredEntries(company, expected: string[]) {
  const describeEntry = ({ state, userName, date }) => `${state} ${userName} ${date}`;
  return expect
    .poll(async () => (await listMayEntries(company)).map(describeEntry))
    .toEqual(expected);
}

test('dragging moves a draft, and Undo moves it back', async ({ company, openApp }) => {
  await addDraft(company);
  const page = await openBoard(company, openApp);

  await dragTile(page, 'Draft', 'Jonas Brandt', 'Thu 13 May');
  await expectStoredEntries(company, ['draft Jonas Brandt 2027-05-13']);
  await getButton(page, 'Undo').click();

  await expect(getTile(page, 'Draft, Amira Haddad, Sat 15 May 18:00–02:00')).toBeVisible();
});

test('dragging with Alt copies a shift as a draft', async ({ company, openApp }) => {
  await company.addShift();
  const page = await openBoard(company, openApp);

  await page.keyboard.down('Alt');
  await dragTile(page, 'Assigned', 'Jonas Brandt', 'Thu 13 May');

  await expectStoredEntries(company, [
    'assigned Amira Haddad 2027-05-15',
    'draft Jonas Brandt 2027-05-13',
  ]);
});

test('dragging a vacancy onto a person fills it', async ({ company, openApp }) => {
  await addNeed(company);
  const page = await openBoard(company, openApp);

  await dragTile(page, 'Vacant', 'Jonas Brandt', 'Sat 15 May');

  await expect(getButton(page, 'Sat 15 May: 1 of 1 filled')).toBeVisible();
  await expectStoredEntries(company, ['draft Jonas Brandt 2027-05-15']);
});

test('a blocked move gives the reason and is reverted', async ({ company, openApp }) => {
  await addDraft(company);
  await company.manager.call('grantTimeOff', {
    id: company.guard.id,
    fromDate: '2027-05-13',
    untilDate: '2027-05-13',
  });
  const page = await openBoard(company, openApp);

  await dragTile(page, 'Draft', 'Amira Haddad', 'Thu 13 May');

  await expect(getText(page, 'Has approved time off')).toBeVisible();
  await expect(getTile(page, 'Draft, Amira Haddad, Sat 15 May')).toBeVisible();
});

test('a published shift moves only after the question is confirmed', async ({
  company,
  openApp,
}) => {
  await company.addShift();
  const page = await openBoard(company, openApp);

  await dragTile(page, 'Assigned', 'Jonas Brandt', 'Wed 12 May');
  await expect(getText(page, 'Change 1 published shift?')).toBeVisible();
  await getButton(page, 'Go back').click();
  await dragTile(page, 'Assigned, Amira Haddad', 'Jonas Brandt', 'Thu 13 May');
  await getButton(page, 'Change and notify').click();

  await expect
    .poll(() => listMayEntries(company))
    .toMatchObject([{ userName: 'Jonas Brandt', date: '2027-05-13', version: 2 }]);
});

test('Tab leaves the board', async ({ company, openApp }) => {
  await addDraft(company, tuesday);
  const page = await openBoard(company, openApp, { viewport: { width: 1000, height: 400 } });
  await getTile(page, 'Draft, Amira Haddad').click();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('application')).not.toBeFocused();
});

test('the keyboard copies and deletes', async ({ company, openApp }) => {
  await addDraft(company, tuesday);
  const page = await openBoard(company, openApp);
  await page.getByRole('application', { name: 'Board' }).focus();

  await pressKeys(page, ['ArrowDown', 'ArrowDown', 'ArrowRight', 'Control+c', 'Delete']);
  await pressKeys(page, ['ArrowDown', 'Control+v', 'ArrowRight', 'Control+v']);

  await expectStoredEntries(company, [
    'draft Jonas Brandt 2027-05-11',
    'draft Jonas Brandt 2027-05-12',
  ]);
});

test('edits and an undo made before the server responds apply in order', async ({
  company,
  openApp,
}) => {
  await addDraft(company, tuesday);
  const page = await openBoard(company, openApp);
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, '**/roster/changes', (route) =>
    release.then(() => route.continue()),
  );
  await getTile(page, 'Draft').click();

  const moveRight = ['Control+x', 'ArrowRight', 'Control+v'];
  await pressKeys(page, [...moveRight, ...moveRight, 'Control+z']);
  releaseRequests();

  await expect
    .poll(() => listMayEntries(company))
    .toMatchObject([{ date: '2027-05-12', version: 4 }]);
});

test('Space selects one of several items in a cell', async ({ company, openApp }) => {
  await addDraft(company, buildPeriod('2027-05-10', '00:00', '04:00'));
  const eveningDraft = await addDraft(company, buildPeriod('2027-05-10', '18:00', '22:00'));
  const page = await openBoard(company, openApp);
  await page.getByRole('application', { name: 'Board' }).focus();

  await pressKeys(page, ['ArrowDown', 'ArrowDown', 'Space', 'Delete']);

  await expect.poll(() => listMayEntries(company)).toMatchObject([{ id: eveningDraft.id }]);
});

test('several selected drafts move together', async ({ company, openApp }) => {
  for (const fields of [tuesday, {}]) await addDraft(company, fields);
  const page = await openBoard(company, openApp);

  await getTile(page, 'Draft, Amira Haddad, Tue').click();
  await getTile(page, 'Draft, Amira Haddad, Sat').click({ modifiers: ['Shift'] });
  await expect(getText(page, '2 selected')).toBeVisible();
  await dragTile(page, 'Draft, Amira Haddad, Sat', 'Jonas Brandt', 'Sun 16 May');

  await expectStoredEntries(company, [
    'draft Jonas Brandt 2027-05-12',
    'draft Jonas Brandt 2027-05-16',
  ]);
});

test('a tap after a scroll that began on a draft does not move it', async ({
  company,
  openApp,
}) => {
  await addDraft(company);
  const page = await openBoard(company, openApp, { hasTouch: true });
  // A browser sends these when a touch turns into a scroll.
  for (const type of ['pointerdown', 'pointercancel'])
    await getTile(page, 'Draft').dispatchEvent(type);

  const { x, y } = await getCellCenter(page, 'Jonas Brandt', 'Thu 13 May');
  await page.touchscreen.tap(x, y);

  await expect(getButton(page, 'New draft')).toBeVisible();
  await expect(getTile(page, 'Draft, Amira Haddad, Sat 15 May')).toBeVisible();
});

test('in another period, Paste needs a new target cell', async ({ company, openApp }) => {
  await addDraft(company);
  const page = await openBoard(company, openApp);
  await getTile(page, 'Draft').click();
  await getButton(page, 'Cut').click();

  await getButton(page, 'Next period').click();
  await expect(getButton(page, /^Thu 20 May:/)).toBeVisible();
  await expect(getButton(page, 'Paste')).toBeHidden();
  const { x, y } = await getCellCenter(page, 'Jonas Brandt', 'Thu 20 May');
  await page.mouse.click(x, y);
  await getButton(page, 'Paste').click();

  await expectStoredEntries(company, ['draft Jonas Brandt 2027-05-20']);
});
