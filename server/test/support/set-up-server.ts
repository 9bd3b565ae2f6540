import { afterAll, afterEach, beforeEach, expect, inject, vi } from 'vitest';

import { INITIAL_TIME } from './stand-ins';
import { startTestServer } from './start-test-server';

/** Starts one server for the test file. The clock is reset per test, and a logged error fails it. */
export async function setUpServer(ports = {}) {
  const server = await startTestServer({ templateName: inject('templateName'), ports });
  beforeEach(() => {
    server.clock.set(INITIAL_TIME);
  });
  afterEach(() => {
    vi.restoreAllMocks();
    expect(server.takeLoggedErrors()).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}
