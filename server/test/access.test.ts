import { describe, expect, it } from 'vitest';

import { contract } from '@scheduling/domain/api/contract';
import { validate } from '@scheduling/domain/api/validate';

import { accessSamples, prepareSample } from './support/access-samples';
import { setUpServer } from './support/set-up-server';
import { createTestCompany } from './support/test-company';

const server = await setUpServer();

function listIds(value: unknown): string[] {
  return JSON.stringify(value).match(/(?<=")[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=")/g) ?? [];
}

/** Input that names a record must get 404. Any other must return none of `privateIds`. */
function expectNoAccess({ status, body }, { input, hasNewId }, privateIds: string[]) {
  if (listIds(input).length > 0 && !hasNewId) expect(status).toBe(404);
  expect(status).toBeLessThan(500);
  const responseText = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  expect(privateIds.filter((id) => responseText.includes(id))).toEqual([]);
}

it('has exactly one sample for each endpoint', () => {
  expect(Object.keys(accessSamples).sort()).toEqual(Object.keys(contract).sort());
});

describe.each(Object.entries(contract))('%s', (operationName, { access, output }) => {
  it('gives the rightful caller the declared output', async () => {
    const { caller, input } = await prepareSample(server, operationName);

    const { status, body } = await caller.request(operationName, input);

    expect(status, JSON.stringify(body)).toBeLessThan(300);
    if (output) expect(validate(output, body).problems).toBeUndefined();
  });

  if (access === 'public') return;

  // A refused request changes nothing, so the tests below share one sample.
  let samplePromise;
  const getSample = () => (samplePromise ??= prepareSample(server, operationName));

  it('refuses a request without a session', async () => {
    const { input } = await getSample();

    expect((await server.anonymous.request(operationName, input)).status).toBe(401);
  });

  it("keeps a guard's records from another guard", async () => {
    const sample = await getSample();
    const { company, caller, input, isSharedWithColleagues } = sample;
    const colleague = await company.addUser();

    const response = await colleague.request(operationName, input);

    if (access === 'manager') expect(response.status).toBe(403);
    else if (isSharedWithColleagues) expect(response.status).toBeLessThan(300);
    else expectNoAccess(response, sample, [caller.id, company.shift.id, company.site.id]);
  });

  it("keeps a company's records from another company's manager", async () => {
    const sample = await getSample();
    const { company, caller, input } = sample;
    const { manager: foreignManager } = await createTestCompany(server);

    const response = await foreignManager.request(operationName, input);

    const privateIds = listIds([company.shift, await caller.request(operationName, input)]);
    if (access === 'employee') expect(response.status).toBe(403);
    else expectNoAccess(response, sample, privateIds);
  });
});
