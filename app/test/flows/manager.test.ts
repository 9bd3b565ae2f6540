import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createCompany } from '../support/backend';
import { createDevice } from '../support/device';
import { expectText, fillFields, launchApp, openTab, pressButton } from '../support/screens';
// Compiled here, so that no query times out while Babel works through the manager's bundle.
import '@/features/shell/manager-screens';

let company;
beforeEach(async () => {
  company = await createCompany();
});

async function openManagerTab(label: string) {
  await launchApp(createDevice(company.origin), company.manager);
  await openTab(label);
}

async function submitNewShift(fields: Record<string, string>) {
  await openManagerTab('Shifts');
  await pressButton('New shift');
  await pressButton(/^Employee:/);
  await pressButton(/Amira Haddad/);
  await pressButton(/^Site:/);
  await pressButton(/Harbour Gate/);
  await fillFields(fields);
  await pressButton('Assign and notify');
}

async function openPendingDocument(fields = {}) {
  await company.addDocument(fields);
  await openManagerTab('Review');
  await pressButton(/First aid/);
  await expectText('PDF page 1');
}

async function expectGuardResponse(operationName: string, input: object, expected: object) {
  await waitFor(async () =>
    expect(await company.guard.call(operationName, input)).toMatchObject(expected),
  );
}

test('a new overnight shift reaches the guard', async () => {
  await submitNewShift({ Date: '2027-05-15', Start: '18:00', End: '02:00' });

  await waitFor(async () => {
    const [{ startAt, endAt }] = await company.guard.call('listOwnShifts', {
      from: '2027-05-15T00:00Z',
      to: '2027-05-16T00:00Z',
    });
    expect(new Date(startAt)).toEqual(new Date('2027-05-15T18:00+02:00'));
    expect(new Date(endAt)).toEqual(new Date('2027-05-16T02:00+02:00'));
  });
});

test('an overlapping shift is refused', async () => {
  await company.addShift('2027-05-15');

  await submitNewShift({ Date: '2027-05-15', Start: '15:00', End: '20:00' });

  await expectText('Overlaps an existing shift');
});

test("a new employee's temporary password is offered for copying", async () => {
  await openManagerTab('Employees');
  await pressButton('New employee');
  await fillFields({ Name: 'Noah Fischer', Email: `${randomUUID()}@example.test` });

  await pressButton('Create account');

  expect(await screen.findByRole('button', { name: 'Copy password' })).toBeOnTheScreen();
});

test('an approval reaches the guard', async () => {
  await openPendingDocument();

  await pressButton('Approve');

  await expectGuardResponse('listOwnDocuments', {}, [{ review: 'approved' }]);
});

test('a renewal names the document that its approval replaces', async () => {
  const { id } = await company.addDocument({ title: 'Guard licence' });
  await company.manager.call('reviewDocument', { id, review: 'approved' });

  await openPendingDocument({ replacesId: id });

  await expectText(/This replaces Guard licence/);
});

test('a rejection reaches the guard with its reason', async () => {
  await openPendingDocument();

  await pressButton('Reject');
  await fillFields({ Reason: 'The scan is blurred' });
  await pressButton('Reject document');

  await expectGuardResponse('listOwnDocuments', {}, [{ rejectReason: 'The scan is blurred' }]);
});
