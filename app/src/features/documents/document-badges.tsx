import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';

import { Badge, type BadgeProps } from '@/ui/badge';
import { Row } from '@/ui/layout';
import type { Document } from '@scheduling/domain/api/documents';

import { TrafficLightBadge } from '../credentials/traffic-light';

export const documentTypeLabels: Record<Document['type'], string> = {
  certificate: 'Certificate',
  training: 'Training',
  contract: 'Contract',
  other: 'Other',
};

const reviewBadges: Record<Document['review'], BadgeProps> = {
  pending: { tone: 'accent', icon: Hourglass, label: 'In review' },
  approved: { tone: 'muted', icon: Check, label: 'Approved' },
  rejected: { tone: 'critical', icon: X, label: 'Rejected' },
};

export function DocumentBadges({ document }: { document: Document }) {
  return (
    <Row gap="xs" wrap>
      {document.replacedAt ? (
        <Badge tone="muted" icon={Archive} label="Archived" />
      ) : (
        <TrafficLightBadge expiry={document} />
      )}
      <Badge {...reviewBadges[document.review]} />
    </Row>
  );
}
