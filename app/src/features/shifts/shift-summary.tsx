import type { PropsWithChildren, ReactNode } from 'react';

import { useDeviceTime } from '@/data/device-time';
import { Card } from '@/ui/card';
import { Fact } from '@/ui/fact';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Shift } from '@scheduling/domain/api/shifts';
import type { Period } from '@scheduling/domain/shifts/period';
import { toDateTime } from '@scheduling/domain/time/calendar';
import { formatTimestamp } from '@scheduling/domain/time/format';

import { DayStrip } from './day-strip';
import { TimeRange } from './time-range';

interface ShiftSummaryProps extends PropsWithChildren {
  shift: Period & Partial<Pick<Shift, 'state' | 'notes' | 'confirmedAt'>>;
  badge: ReactNode;
  zone: string;
  zoneLabel?: string;
}

/** The head of a detail screen: day, state, times and notes. */
export function ShiftSummary({ shift, badge, zone, zoneLabel, children }: ShiftSummaryProps) {
  const device = useDeviceTime();
  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between" wrap>
          <Text variant="overline" color="muted">
            {toDateTime(shift.startAt, zone).toFormat('ccc d LLL yyyy')}
          </Text>
          {badge}
        </Row>
        <TimeRange shift={shift} zone={zone} zoneLabel={zoneLabel} variant="display" />
        {shift.state !== 'cancelled' && <DayStrip period={shift} zone={zone} />}
      </Column>
      {shift.notes ? <Fact label="Notes" value={shift.notes} /> : null}
      {shift.state === 'confirmed' && shift.confirmedAt ? (
        <Fact
          label="Confirmed at"
          value={formatTimestamp(shift.confirmedAt, device.now, device.zone)}
        />
      ) : null}
      {children}
    </Card>
  );
}
