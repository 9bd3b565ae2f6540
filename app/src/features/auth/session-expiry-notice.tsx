import { useIsOnline } from '@/data/connection-store';
import { useDeviceTime } from '@/data/device-time';
import { useServices } from '@/data/services';
import { useSessionStore } from '@/data/session-store';
import { Notice } from '@/ui/notice';
import { askConfirmation } from '@/ui/overlay/confirmation';
import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';
import { formatTimestamp } from '@scheduling/domain/time/format';

const WARNING_PERIOD_MS = 4 * MILLISECONDS_PER_DAY;

/** Lets people renew at a quiet moment, and not at the gate. */
export function SessionExpiryNotice() {
  const { session } = useServices();
  const { now, zone } = useDeviceTime();
  const isOnline = useIsOnline();
  const expiresAt = useSessionStore((state) => state.account?.expiresAt);
  if (!expiresAt || Date.parse(expiresAt) - now.getTime() > WARNING_PERIOD_MS) return null;

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      title: 'Sign in again now?',
      message: 'You are signed out first, so have your password and code at hand.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Notice
      tone="accent"
      message={`Your sign-in lasts until ${formatTimestamp(expiresAt, now, zone)}.`}
      action={isOnline ? { label: 'Sign in again', onPress: confirmSignOut } : undefined}
    />
  );
}
