import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';

import type { BadgeProps } from '@/ui/badge';
import type { BoardItem } from '@scheduling/domain/board/place-items';

import { shiftStateBadges } from '../shifts/shift-state-badge';

export const itemStateBadges: Record<BoardItem['state'], BadgeProps> = {
  confirmed: shiftStateBadges.confirmed,
  assigned: shiftStateBadges.assigned,
  draft: { tone: 'accent', icon: Pencil, label: 'Draft' },
  vacant: { tone: 'critical', icon: CircleAlert, label: 'Vacant' },
};

const routeByState = { confirmed: 'shift', assigned: 'shift', draft: 'draft', vacant: 'vacancy' };

export function getItemHref({ id, state }: BoardItem): string {
  return `/manage/${routeByState[state]}/${id}`;
}
