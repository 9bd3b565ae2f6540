import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../../server/test/support/start-test-server';

import { waitForServiceWorker } from './network';

/** Stands in for the browser's push service: it carries the server's pushes to the service worker. */
export async function connectPushService(server: TestServer, page: Page, userId: string) {
  const findTokens = () =>
    server.queryAsSystem('select token from push_tokens where user_id = $1', [userId]);
  await expect.poll(findTokens).toHaveLength(1);
  const [{ token }] = await findTokens();

  const devTools = await page.context().newCDPSession(page);
  const registrationId = new Promise((resolve) => {
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [registration] }) => {
      if (registration) resolve(registration.registrationId);
    });
  });
  await devTools.send('ServiceWorker.enable');

  const getWorker = () => page.context().serviceWorkers()[0];
  await waitForServiceWorker(page);
  // Listing notifications while one is being shown can lose it, so deliveries wait for this count.
  await getWorker().evaluate(() => {
    const showNotification = self.registration.showNotification.bind(self.registration);
    self.shownCount = 0;
    self.registration.showNotification = async (title, options) => {
      await showNotification(title, options);
      self.shownCount++;
    };
  });
  const listSentMessages = () => server.notifier.messages.filter(({ to }) => to === token);
  let deliveredCount = 0;

  const listShownNotifications = () =>
    getWorker().evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title, body }) => ({ title, body })),
    );

  return {
    listShownNotifications,

    /** Waits for the server's next push to this device, and delivers it. */
    async deliverNextPush() {
      await expect.poll(() => listSentMessages().length).toBeGreaterThan(deliveredCount);
      const { to, ...content } = listSentMessages()[deliveredCount++];
      await devTools.send('ServiceWorker.deliverPushMessage', {
        origin: server.origin,
        registrationId: await registrationId,
        data: JSON.stringify(content),
      });
      await expect.poll(() => getWorker().evaluate(() => self.shownCount)).toBe(deliveredCount);
      await expect
        .poll(listShownNotifications)
        .toContainEqual({ title: content.title, body: content.body });
    },

    tapNotification: () =>
      getWorker().evaluate(async () => {
        const notification = (await self.registration.getNotifications()).at(-1);
        // Only the browser's own events may be extended.
        const event = Object.assign(new NotificationEvent('notificationclick', { notification }), {
          waitUntil: (work) => work.catch(() => undefined),
        });
        self.dispatchEvent(event);
      }),
  };
}
