import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { ServicesContext } from '@/data/services';

import { startServices, startSignedInServices } from './app-process';

const consoleError = jest.spyOn(console, 'error');
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

/** Starts the app on its real routes, after quitting it if it runs. `user` is already signed in. */
export async function launchApp(device, user?) {
  cleanup();
  if (user) await startSignedInServices(device, user);
  const services = await startServices(device);
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ExpoRoot context={getMockContext('./src/app')} location="/" />
      </QueryClientProvider>
    </ServicesContext>,
  );
  // Responses from the real server arrive at any time, and cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(label: string) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${label}`) }));
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), value);
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
