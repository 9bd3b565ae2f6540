import { useDeviceTime } from '@/data/device-time';
import { Row } from '@/ui/layout';
import { LinkRow } from '@/ui/navigation/link-row';
import { Text } from '@/ui/text';
import type { Shift } from '@scheduling/domain/api/shifts';
import { getCalendarDate } from '@scheduling/domain/time/calendar';

import { DateBlock } from '../date-block';
import { ShiftStateBadge } from '../shift-state-badge';
import { TimeRange } from '../time-range';

interface ShiftRowProps {
  shift: Shift;
  showsDate?: boolean;
  showsState?: boolean;
}

export function ShiftRow({ shift, showsDate = true, showsState = true }: ShiftRowProps) {
  const { zone } = useDeviceTime();
  return (
    <LinkRow
      href={`/shift/${shift.id}`}
      leading={<DateBlock date={showsDate ? getCalendarDate(shift.startAt, zone) : undefined} />}
      title={<TimeRange shift={shift} zone={zone} />}
    >
      <Row justify="space-between" wrap gap="xs">
        <Text variant="small" color="muted" numberOfLines={3}>
          {shift.site.name}
        </Text>
        {showsState && <ShiftStateBadge state={shift.state} />}
      </Row>
    </LinkRow>
  );
}
