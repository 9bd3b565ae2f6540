import { useEffect } from 'react';

import { SplitStack } from '@/ui/navigation/split-stack';
import { dismissConfirmation } from '@/ui/overlay/confirmation';
import { hideToast } from '@/ui/overlay/toast';

import { useSendCrashes } from '../crashes/use-send-crashes';
import { useInboxPolling } from '../notifications/use-inbox-polling';
import { useNotificationEvents } from '../notifications/use-notification-events';
import { usePushRegistration } from '../notifications/use-push-registration';
import { useReportTimeZone } from '../profile/use-report-time-zone';

/** The stack of either role, and everything that runs for as long as somebody is signed in. */
export function SignedInLayout() {
  usePushRegistration();
  useNotificationEvents();
  useInboxPolling();
  useReportTimeZone();
  useSendCrashes();

  // Overlays can name people and sites, which the device's next user must not see.
  useEffect(
    () => () => {
      hideToast();
      dismissConfirmation();
    },
    [],
  );

  return <SplitStack wideRouteNames={['document/[id]']} />;
}
