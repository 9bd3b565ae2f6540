import { once } from 'node:events';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createCompany } from '../support/backend';
import { createDevice } from '../support/device';
import { disconnectNetwork, interceptRequests, restoreNetwork } from '../support/network';
import { expectText, fillFields, launchApp, openTab, pressButton } from '../support/screens';

const TODAY = '2027-05-10';
const PORTRAIT = { width: 430, height: 932, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 932, height: 430 };

let company, device;
beforeEach(async () => {
  Dimensions.set({ window: PORTRAIT, screen: PORTRAIT });
  company = await createCompany();
  device = createDevice(company.origin);
});

describe('shifts', () => {
  test('"Confirm all" empties Open shifts', async () => {
    await company.addShift('2027-05-11');
    await company.addShift('2027-05-12');
    await launchApp(device, company.guard);

    await openTab('Open shifts');
    await pressButton('Confirm all (2)');

    await expectText('Nothing to confirm');
  });

  test('the month adds up its hours', async () => {
    await company.addShift('2027-05-11');
    await company.addShift('2027-05-31');
    await launchApp(device, company.guard);

    await openTab('Month');

    await expectText('16 h');
  });

  test("Directions hands the site's coordinates to the map app", async () => {
    await company.addShift(TODAY);
    await launchApp(device, company.guard);

    await pressButton('Directions to Harbour Gate');

    expect(device.ports.openDirections).toHaveBeenCalledWith(
      expect.objectContaining({ lat: 53.5413, lng: 9.9845 }),
    );
  });

  test('without a map app, the address can be copied', async () => {
    await company.addShift(TODAY);
    device.ports.openDirections.mockRejectedValue(new Error('No activity found'));
    await launchApp(device, company.guard);

    await pressButton('Directions to Harbour Gate');
    await pressButton('Copy address');

    await waitFor(() => expect(device.ports.copyText).toHaveBeenCalledWith(company.site.address));
  });
});

describe('reopened offline', () => {
  beforeEach(async () => {
    await company.addShift(TODAY);
    await launchApp(device, company.guard);
    await expectText('Harbour Gate');
    disconnectNetwork();
    await launchApp(device);
    await expectText('Offline, last updated 09:00');
  });

  test('the cached shift shows with Confirm disabled', () => {
    expect(screen.getByRole('button', { name: /^Confirm .*Harbour Gate/ })).toBeDisabled();
  });

  test('Confirm works again when the network returns', async () => {
    restoreNetwork();
    device.events.emit('network', true);

    await pressButton(/^Confirm .*Harbour Gate/);

    await expectText('Confirmed');
  });
});

describe('documents', () => {
  beforeEach(async () => {
    await launchApp(device, company.guard);
    await openTab('Documents');
    await pressButton('Add');
  });

  test('an uploaded certificate with 20 days left is Expiring', async () => {
    await pressButton('PDF');
    await expectText('licence.pdf');
    await fillFields({ Title: 'Guard licence', 'Expiry date': '2027-05-30' });

    await pressButton('Upload');

    await expectText('Expiring');
  });

  test('a refused file leaves the one chosen before', async () => {
    await pressButton('PDF');
    await expectText('licence.pdf');
    device.ports.files.pickFile = async () => ({ uri: 'file:///cache/empty.pdf', sizeBytes: 0 });

    await pressButton('PDF');

    await expectText('The file is empty.');
    await expectText('licence.pdf');
  });

  test('the file cannot be changed while it is being sent', async () => {
    interceptRequests('/file', ({ signal }) =>
      once(signal, 'abort').then(() => signal.throwIfAborted()),
    );
    await pressButton('PDF');
    await expectText('licence.pdf');
    await fillFields({ Title: 'Guard licence' });

    await pressButton('Upload');

    await waitFor(() => expect(screen.getByRole('button', { name: 'PDF' })).toBeDisabled());
  });

  test('a discarded file is deleted from the device', async () => {
    await pressButton('PDF');
    await expectText('licence.pdf');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(device.ports.files.release).toHaveBeenCalledTimes(1));
  });

  test('a denied camera offers the library or a file', async () => {
    await pressButton('Camera');

    await expectText(/Choose a photo from your library or a PDF/);
  });
});

describe('a document preview', () => {
  beforeEach(async () => {
    await company.addDocument();
    await launchApp(device, company.guard);
    await openTab('Documents');
    await expectText('First aid');
  });

  test('loads its file when the network returns', async () => {
    disconnectNetwork();
    await pressButton(/First aid/);
    await expectText('Could not load the file');

    restoreNetwork();
    device.events.emit('network', false);
    device.events.emit('network', true);

    await expectText('PDF page 1');
  });

  test('deletes its file from the device when it closes', async () => {
    await pressButton(/First aid/);
    await expectText('PDF page 1');

    await pressButton('Back');

    await waitFor(() => expect(device.ports.files.release).toHaveBeenCalledTimes(1));
  });
});

describe('profile', () => {
  async function enterPhoneNumber() {
    await launchApp(device, company.guard);
    await openTab('Profile');
    await pressButton('Edit details');
    await fillFields({ Phone: '+49 40 1234' });
  }

  test('the duty status is stored at once', async () => {
    await launchApp(device, company.guard);

    fireEvent.press(await screen.findByRole('radio', { name: 'Ready for Duty' }));

    await waitFor(async () =>
      expect(await company.guard.call('getProfile')).toMatchObject({ dutyStatus: 'ready' }),
    );
  });

  test('a saved phone number shows on the profile', async () => {
    await enterPhoneNumber();

    await pressButton('Save');

    await expectText('+49 40 1234');
  });

  test('leaving an edited form asks first', async () => {
    await enterPhoneNumber();

    await pressButton('Back');

    await expectText('Discard changes?');
  });

  test.each([
    ['landscape', PORTRAIT, LANDSCAPE],
    ['portrait', LANDSCAPE, PORTRAIT],
  ])('rotating to %s keeps what was typed', async (_name, initialWindow, rotatedWindow) => {
    Dimensions.set({ window: initialWindow, screen: initialWindow });
    await enterPhoneNumber();

    act(() => Dimensions.set({ window: rotatedWindow }));

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+49 40 1234');
  });
});
