import type { PropsWithChildren } from 'react';

import { LinkRow } from '@/ui/navigation/link-row';
import { Text } from '@/ui/text';
import type { ManagedShift } from '@scheduling/domain/api/shifts';
import { getCalendarDate } from '@scheduling/domain/time/calendar';

import { useSiteZone } from '../../company/use-company';
import { DateBlock } from '../date-block';
import { ShiftStateBadge } from '../shift-state-badge';
import { TimeRange } from '../time-range';

interface ManagedShiftRowProps extends PropsWithChildren {
  shift: ManagedShift;
  showsDate?: boolean;
  showsUser?: boolean;
}

export function ManagedShiftRow({
  shift,
  showsDate = true,
  showsUser = true,
  children,
}: ManagedShiftRowProps) {
  const siteZone = useSiteZone(shift.site);
  const { fullName, active } = shift.user;
  return (
    <LinkRow
      href={`/manage/shift/${shift.id}`}
      leading={showsDate && <DateBlock date={getCalendarDate(shift.startAt, siteZone.zone)} />}
      title={<TimeRange shift={shift} {...siteZone} />}
      trailing={<ShiftStateBadge state={shift.state} />}
    >
      <Text variant="small" color="muted">
        {showsUser && (
          <Text variant="label">{active ? fullName : `${fullName} (disabled)`} · </Text>
        )}
        {shift.site.name}
      </Text>
      {children}
    </LinkRow>
  );
}
