import { test as base, expect } from '@playwright/test';

import { launchChromium } from '@scheduling/dev/browser/launch-chromium';

import { INITIAL_TIME } from '../../server/test/support/stand-ins';
import { startTestServer } from '../../server/test/support/start-test-server';
import { createTestCompany } from '../../server/test/support/test-company';

import { openDevice } from './device';

export const test = base.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  workerServer: [
    async ({}, provide) => {
      const ports = { webPushPublicKey: 'test-public-key' };
      const server = await startTestServer({ ports, webDirectory: process.env.E2E_WEB_DIRECTORY });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Its clock starts at Monday 10 May 2027, 09:00 in Berlin. A logged error fails the test. */
  server: async ({ workerServer }, provide) => {
    workerServer.clock.set(INITIAL_TIME);
    await provide(workerServer);
    expect(workerServer.takeLoggedErrors()).toEqual([]);
  },

  company: async ({ server }, provide) => {
    const company = await createTestCompany(server);
    // Its users skip the sign-in steps, and should look like people who have been through them.
    await server.queryAsSystem(
      'update users set must_change_password = false where company_id = $1',
      [company.companyId],
    );
    await provide(company);
  },

  /** Opens the app in a browser context of its own. A console error fails the test. */
  openApp: async ({ browser, server }, provide) => {
    const devices = [];
    await provide(async (user, options) => {
      const device = await openDevice(browser, server, user, options);
      devices.push(device);
      return device.page;
    });
    const consoleErrors = devices.flatMap((device) => device.consoleErrors);
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(consoleErrors).toEqual([]);
  },
});
