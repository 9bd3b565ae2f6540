import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';

import { Badge, type BadgeProps } from '@/ui/badge';
import type { ShiftState } from '@scheduling/domain/api/shifts';

export const shiftStateBadges: Record<ShiftState, BadgeProps> = {
  assigned: { tone: 'caution', icon: CircleDashed, label: 'Assigned' },
  confirmed: { tone: 'positive', icon: CircleCheck, label: 'Confirmed' },
  cancelled: { tone: 'muted', icon: Ban, label: 'Cancelled' },
};

export function ShiftStateBadge({ state }: { state: ShiftState }) {
  return <Badge {...shiftStateBadges[state]} />;
}
