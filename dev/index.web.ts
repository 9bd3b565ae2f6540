import '@expo/metro-runtime';

import { browserPorts } from '@scheduling/app/adapters/browser/browser-ports';
import { handleWorkerMessage } from '@scheduling/app/adapters/browser/notifications';
import { startApp } from '@scheduling/app/src/start-app';

import { withLocalNotifier } from './device/local-notifier';

// There is no service worker in development, so this entry plays its part.
startApp(
  withLocalNotifier(browserPorts, 'web', ({ title, body, data }) => {
    handleWorkerMessage({ type: 'received' });
    new Notification(title, { body }).onclick = () => {
      window.focus();
      handleWorkerMessage({ type: 'opened', data });
    };
  }),
);
