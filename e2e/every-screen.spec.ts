import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import {
  demoTest as test,
  listDemoPaths,
  signInToDemo,
  waitUntilLoaded,
} from './support/demo-company';
import { DESK } from './support/device';
import { waitUntilSettled } from './support/network';

const SMALL_PHONE = { width: 320, height: 640 };

async function findViolations(page: Page): Promise<string[]> {
  const light = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  // Only the colours differ in the dark scheme.
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilSettled(page);
  const dark = await new AxeBuilder({ page }).setLegacyMode().withRules('color-contrast').analyze();

  return [...light.violations, ...dark.violations]
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${new URL(page.url()).pathname}: ${id}: ${nodes[0].html}`);
}

// The manager's screens are split in two, so that they can run in parallel.
const tours = [
  { account: 'guard', screens: 'screens', viewport: SMALL_PHONE, pathPattern: /./ },
  { account: 'manager', screens: 'record screens', viewport: SMALL_PHONE, pathPattern: /\d/ },
  { account: 'manager', screens: 'other screens', viewport: SMALL_PHONE, pathPattern: /^\D*$/ },
  {
    account: 'manager',
    screens: 'wide screens',
    viewport: DESK,
    pathPattern: /\/plan$|\/document\//,
  },
];

for (const { account, screens, viewport, pathPattern } of tours) {
  test(`axe finds no serious violation on a ${account}'s ${screens} at ${viewport.width} px`, async ({
    server,
    openApp,
  }) => {
    test.setTimeout(360_000);
    const user = await signInToDemo(server, account);
    const paths = (await listDemoPaths(server, user.role)).filter((path) => pathPattern.test(path));
    const page = await openApp(user, { viewport, reducedMotion: 'reduce' });

    const violations = [];
    for (const path of paths) {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.goto(path);
      await waitUntilLoaded(page);
      violations.push(...(await findViolations(page)));
    }

    expect(paths.length).toBeGreaterThan(1);
    expect(violations).toEqual([]);
  });
}

test('axe finds no serious violation on the sign-in screen', async ({ openApp }) => {
  const page = await openApp(null);
  await waitUntilLoaded(page);

  expect(await findViolations(page)).toEqual([]);
});
