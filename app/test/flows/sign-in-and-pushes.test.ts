import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { TOTP } from 'otpauth';
import { Platform } from 'react-native';

import { createCompany, listPushes, listPushTokens } from '../support/backend';
import { createDevice } from '../support/device';
import { disconnectNetwork, interceptRequests } from '../support/network';
import { expectText, fillFields, launchApp, openTab, pressButton } from '../support/screens';

let company, device;
beforeEach(async () => {
  company = await createCompany();
  device = createDevice(company.origin);
});

function createAccount() {
  const email = `${randomUUID()}@example.test`;
  return company.manager.call('createUser', { email, fullName: 'Noah Fischer' });
}

async function completeFirstSignIn({ user, temporaryPassword }) {
  await fillFields({ Email: user.email, Password: temporaryPassword });
  await pressButton('Sign in');
  await pressButton('Use an authenticator app');
  const keyText = await screen.findByText(/^([A-Z2-7]{4} ?){8}$/);
  const totp = new TOTP({ secret: keyText.props.children.replaceAll(' ', '') });
  await fillFields({
    '6-digit code': totp.generate({ timestamp: device.ports.clock.now().getTime() }),
  });
  await pressButton('Continue');
  await fillFields({ 'New password': 'night-watch-2027' });
  await pressButton('Save and sign in');
}

async function expectRegisteredToken(pushToken: string) {
  await waitFor(async () => expect(await listPushTokens(company.guard.id)).toContain(pushToken));
}

function failRegistrations() {
  interceptRequests('/push-token', () =>
    Response.json({ code: 'internal_error', message: 'Try again.' }, { status: 500 }),
  );
}

describe('sign-in', () => {
  test('the first one enrols a second factor, sets a password and ends on the Dashboard', async () => {
    await launchApp(device);

    await completeFirstSignIn(await createAccount());

    await expectText('No shifts today');
  });

  test('an unreachable server is named', async () => {
    disconnectNetwork();
    await launchApp(device);

    await fillFields({ Email: 'amira@example.test', Password: 'night-watch-2027' });
    await pressButton('Sign in');

    await expectText("Can't reach sign-in, try again");
  });
});

describe('pushes', () => {
  test("a tap on the server's push opens Shift detail", async () => {
    await launchApp(device, company.guard);
    await expectRegisteredToken(device.pushToken);
    await company.addShift('2027-05-15');
    await waitFor(async () => expect(await listPushes(device.pushToken)).toHaveLength(1));
    const [push] = await listPushes(device.pushToken);

    act(() => device.tapNotification(push.data));

    await expectText('Sat 15 May 2027');
  });

  test('a push in the foreground refreshes the Dashboard', async () => {
    await launchApp(device, company.guard);
    await expectText('No shifts today');
    await company.addShift('2027-05-10');

    device.events.emit('push');

    await expectText('Harbour Gate');
  });

  test('a tap from a cold start opens Shift detail above the Dashboard', async () => {
    device.tapNotification({ shiftId: (await company.addShift('2027-05-15')).id });

    await launchApp(device, company.guard);

    await expectText('Sat 15 May 2027');
    await pressButton('Back');
    await expectText('No shifts today');
  });

  test('a tap from before sign-in opens Shift detail afterwards', async () => {
    const account = await createAccount();
    const { id } = await company.addShift('2027-05-15');
    await company.manager.call('updateShift', { id, userId: account.user.id });
    device.tapNotification({ shiftId: id });
    await launchApp(device);

    await completeFirstSignIn(account);

    await expectText('Sat 15 May 2027');
  });

  test('a tap on an uncached document does not call it deleted while offline', async () => {
    await launchApp(device, company.guard);
    await openTab('Documents');
    await expectText('No documents yet');
    disconnectNetwork();
    await launchApp(device);
    await expectText(/^Offline/);

    act(() => device.tapNotification({ documentId: randomUUID() }));

    await expectText('This has not been loaded on this device yet.');
  });

  test('a changed push token is registered', async () => {
    const token = `ExponentPushToken[${randomUUID()}]`;
    await launchApp(device, company.guard);
    await expectRegisteredToken(device.pushToken);

    device.events.emit('token', { token, platform: Platform.OS });

    await expectRegisteredToken(token);
  });

  test('a changed push token that fails to register shows the hint', async () => {
    await launchApp(device, company.guard);
    await expectText('No shifts today');
    await expectRegisteredToken(device.pushToken);
    failRegistrations();

    device.events.emit('token', { token: 'ExponentPushToken[changed]', platform: Platform.OS });

    await expectText(/Notifications are not reaching this device/);
  });

  test('a failed registration does not fetch the push token again', async () => {
    const getPushToken = jest.spyOn(device.ports.notifications, 'getPushToken');
    failRegistrations();

    await launchApp(device, company.guard);

    await expectText(/Notifications are not reaching this device/);
    expect(getPushToken).toHaveBeenCalledTimes(1);
  });

  test('with notifications blocked, the Dashboard leads to Settings', async () => {
    device.ports.notifications.getPermission = async () => 'blocked';
    await launchApp(device, company.guard);

    await pressButton('Open Settings');

    expect(device.ports.openSettings).toHaveBeenCalled();
  });
});
