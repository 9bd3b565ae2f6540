import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useDeviceTime } from '@/data/device-time';
import { Badge, type BadgeProps } from '@/ui/badge';
import {
  type Expiry,
  getTrafficLight,
  type TrafficLight,
} from '@scheduling/domain/credentials/expiry';

const badges: Record<TrafficLight, BadgeProps> = {
  valid: { tone: 'positive', icon: CircleCheck, label: 'Valid' },
  expiring: { tone: 'caution', icon: TriangleAlert, label: 'Expiring' },
  expired: { tone: 'critical', icon: OctagonX, label: 'Expired' },
};

export function TrafficLightBadge({ expiry }: { expiry: Expiry }) {
  return <Badge {...badges[getTrafficLight(expiry, useDeviceTime().today)]} />;
}
