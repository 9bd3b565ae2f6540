import { expect, it } from 'vitest';

import { createPlatformNotifier } from '../../adapters/platform-notifier';
import { createRecordingNotifier } from '../support/stand-ins';

const PHONE_TOKEN = 'ExponentPushToken[phone]';
const BROWSER_TOKEN = '{"endpoint":"https://example.test"}';

const phone = createRecordingNotifier();
const browser = createRecordingNotifier();
const notifier = createPlatformNotifier(phone, browser);

it('routes each message by its token', async () => {
  await notifier.send('user', { to: PHONE_TOKEN });
  await notifier.send('user', { to: BROWSER_TOKEN });

  expect(phone.messages).toEqual([{ to: PHONE_TOKEN }]);
  expect(browser.messages).toEqual([{ to: BROWSER_TOKEN }]);
});

it.each([
  [PHONE_TOKEN, 'ios', true],
  [PHONE_TOKEN, 'web', false],
  [BROWSER_TOKEN, 'web', true],
  [BROWSER_TOKEN, 'android', false],
])('registers %s for %s: %s', async (token, platform, isAccepted) => {
  expect(await notifier.register({ token, platform })).toBe(isAccepted);
});
