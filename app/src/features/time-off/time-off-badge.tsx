import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';

import { Badge, type BadgeProps } from '@/ui/badge';
import type { TimeOff } from '@scheduling/domain/api/time-off';

const badges: Record<TimeOff['state'], BadgeProps> = {
  requested: { tone: 'accent', icon: Hourglass, label: 'Requested' },
  approved: { tone: 'positive', icon: Check, label: 'Approved' },
  declined: { tone: 'critical', icon: X, label: 'Declined' },
};

export function TimeOffBadge({ state }: Pick<TimeOff, 'state'>) {
  return <Badge {...badges[state]} />;
}
