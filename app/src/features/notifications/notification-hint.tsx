import BellOff from 'lucide-react-native/icons/bell-off';

import { useIsOnline } from '@/data/connection-store';
import { useServices } from '@/data/services';
import { Notice } from '@/ui/notice';

import { useNotificationPermission, useRequestPermission } from './use-notification-permission';
import { usePushRegistration } from './use-push-registration';

const OFF_MESSAGE = 'Notifications are off, so you could miss a shift.';

function useHint() {
  const { openSettings } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  const registration = usePushRegistration();
  const isOnline = useIsOnline();

  if (permission === 'askable')
    return { message: OFF_MESSAGE, action: { label: 'Turn on', onPress: requestPermission } };
  if (permission === 'blocked') {
    return openSettings
      ? { message: OFF_MESSAGE, action: { label: 'Open Settings', onPress: openSettings } }
      : { message: `${OFF_MESSAGE} Allow them in your browser's settings for this site.` };
  }
  if (permission === 'unsupported') {
    return {
      message:
        'This browser cannot notify you. On an iPhone, add the app to the Home Screen first.',
    };
  }
  if (registration.isError && isOnline) {
    return { message: 'Notifications are not reaching this device yet. The app keeps trying.' };
  }
  return null;
}

/** Shown whenever a push would not arrive, with what the user can do about it. */
export function NotificationHint() {
  const hint = useHint();
  return hint && <Notice tone="accent" icon={BellOff} {...hint} />;
}
