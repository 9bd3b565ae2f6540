import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { Badge, type BadgeProps } from '@/ui/badge';
import { Row } from '@/ui/layout';
import type { ImportRow, ImportSummary } from '@scheduling/domain/api/import-report';
import { formatCount } from '@scheduling/domain/text/format-count';

export const actionBadges: Record<ImportRow['action'], BadgeProps> = {
  problem: { tone: 'critical', icon: CircleAlert, label: 'Problem' },
  changed: { tone: 'caution', icon: Pencil, label: 'Changed' },
  new: { tone: 'positive', icon: Plus, label: 'New' },
  unchanged: { tone: 'muted', icon: Equal, label: 'Unchanged' },
};

export const ACTIONS_BY_URGENCY = ['problem', 'changed', 'new', 'unchanged'] as const;

export function RowCounts({ counts }: Pick<ImportSummary, 'counts'>) {
  return (
    <Row wrap>
      {ACTIONS_BY_URGENCY.filter((action) => counts[action] > 0).map((action) => (
        <Badge
          key={action}
          {...actionBadges[action]}
          label={formatCount(counts[action], action, action === 'problem' ? 'problems' : action)}
        />
      ))}
    </Row>
  );
}
