import { expect, it } from 'vitest';

import { registerDevice } from '../support/devices';
import { addDocument } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const REJECTION = { review: 'rejected', rejectReason: 'The photo is blurred' };

const server = await setUpServer();

async function createPendingDocument(fields = {}) {
  const { guard, manager } = await createTestCompany(server);
  const { id } = await addDocument(guard, { expiresOn: '2028-01-31', ...fields });
  return {
    id,
    guard,
    manager,
    submitReview: (input = {}) =>
      manager.request('reviewDocument', { id, review: 'approved', ...input }),
    getDocument: () => manager.call('getManagedDocument', { id }),
  };
}

it('approves with corrected dates', async () => {
  const { submitReview, getDocument } = await createPendingDocument();
  const dates = { issuedOn: '2027-01-04', expiresOn: '2029-01-03' };

  await submitReview(dates);

  expect(await getDocument()).toMatchObject({ review: 'approved', ...dates });
});

it('takes a decided document out of the queue and its count', async () => {
  const { guard, manager, submitReview } = await createPendingDocument();
  const { id } = await addDocument(guard);

  await submitReview();

  expect(await manager.call('listManagedDocuments', { review: 'pending' })).toMatchObject([{ id }]);
  expect((await manager.call('countPendingReviews')).documents).toBe(1);
});

it.each([
  { issuedOn: '2028-02-01' },
  { review: 'rejected' },
  { review: 'rejected', rejectReason: '  ' },
])('refuses the review %j', async (input) => {
  const { submitReview } = await createPendingDocument();

  expect((await submitReview(input)).status).toBe(422);
});

it('tells the guard the reason for a rejection', async () => {
  const { id, guard, submitReview } = await createPendingDocument();
  const device = await registerDevice(server, guard);

  await submitReview(REJECTION);

  expect(await device.listPushes()).toMatchObject([
    {
      title: 'Document rejected',
      body: 'First aid: The photo is blurred',
      data: { documentId: id },
    },
  ]);
});

it('accepts one of two parallel decisions', async () => {
  const { submitReview } = await createPendingDocument();

  const responses = await Promise.all([submitReview(), submitReview(REJECTION)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it("records a qualification with the document's corrected dates", async () => {
  const { guard, submitReview } = await createPendingDocument();

  await submitReview({ issuedOn: '2027-01-04', qualificationName: 'First aider' });

  expect((await guard.call('getProfile')).qualifications).toMatchObject([
    { name: 'First aider', grantedOn: '2027-01-04', validUntil: '2028-01-31' },
  ]);
});

it('stays pending when its qualification is refused', async () => {
  const { submitReview, getDocument } = await createPendingDocument({ expiresOn: '2027-05-01' });

  expect((await submitReview({ qualificationName: 'First aider' })).status).toBe(422);
  expect((await getDocument()).review).toBe('pending');
});

it('replaces a document only when its renewal is approved', async () => {
  const { id, guard, submitReview, getDocument } = await createPendingDocument();
  const renewal = await addDocument(guard, { replacesId: id });
  expect((await getDocument()).replacedAt).toBeNull();

  await submitReview({ id: renewal.id });

  expect(new Date((await getDocument()).replacedAt)).toEqual(server.clock.now());
});

it('archives an approved document that has no renewal', async () => {
  const { id, manager, submitReview, getDocument } = await createPendingDocument();
  await submitReview();

  await manager.call('archiveDocument', { id });

  expect(new Date((await getDocument()).replacedAt)).toEqual(server.clock.now());
});

it('keeps a document whose renewal is rejected', async () => {
  const { id, guard, submitReview, getDocument } = await createPendingDocument();
  const renewal = await addDocument(guard, { replacesId: id });

  expect((await submitReview({ id: renewal.id, ...REJECTION })).status).toBe(200);
  expect((await getDocument()).replacedAt).toBeNull();
});

it.each([{ review: 'approved' }, REJECTION])(
  'replaces an earlier renewal that was $review along with the original',
  async (firstReview) => {
    const { id, guard, submitReview } = await createPendingDocument();
    const firstRenewal = await addDocument(guard, { replacesId: id });
    server.clock.advance(1000);
    const secondRenewal = await addDocument(guard, { replacesId: id });

    await submitReview({ id: firstRenewal.id, ...firstReview });
    await submitReview({ id: secondRenewal.id });

    const documents = await guard.call('listOwnDocuments');
    expect(documents.filter(({ replacedAt }) => !replacedAt)).toMatchObject([
      { id: secondRenewal.id },
    ]);
  },
);
