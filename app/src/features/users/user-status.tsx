import Ban from 'lucide-react-native/icons/ban';
import Briefcase from 'lucide-react-native/icons/briefcase';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';

import { useDeviceTime } from '@/data/device-time';
import { Badge } from '@/ui/badge';
import { Text } from '@/ui/text';
import type { ManagedUser } from '@scheduling/domain/api/users';
import { formatTimestamp } from '@scheduling/domain/time/format';

import { dutyStatusBadges } from '../profile/duty-status';

/** The one thing that a manager most needs to know about an account. */
export function UserStatus({ user }: { user: ManagedUser }) {
  if (!user.active) return <Badge tone="muted" icon={Ban} label="Disabled" />;
  if (user.isLocked) return <Badge tone="critical" icon={Lock} label="Locked out" />;
  if (user.mustChangePassword)
    return <Badge tone="caution" icon={KeyRound} label="Temporary password" />;
  if (user.role === 'manager') return <Badge tone="accent" icon={Briefcase} label="Manager" />;
  return <Badge {...dutyStatusBadges[user.dutyStatus]} />;
}

export function DutyStatusSince({ user }: { user: ManagedUser }) {
  const { now, zone } = useDeviceTime();
  if (user.role === 'manager' || !user.active) return null;
  return (
    <Text variant="small" color="muted">
      {user.dutyStatus === 'ready' ? 'Ready' : 'Off'} since{' '}
      {formatTimestamp(user.dutyStatusSince, now, zone)}
    </Text>
  );
}
