import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useDeviceTime } from '@/data/device-time';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { useOpenDetail } from '@/ui/navigation/navigate';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Shift } from '@scheduling/domain/api/shifts';
import { describeShiftTiming } from '@scheduling/domain/shifts/timing';

import { AbsenceNotice } from '../../absences/absence-notice';
import { DirectionsButton } from '../../sites/directions-button';
import { SiteAddress } from '../../sites/site-card';
import { DayStrip } from '../day-strip';
import { ShiftStateBadge } from '../shift-state-badge';
import { TimeRange } from '../time-range';

import { ConfirmShiftButton } from './confirm-shift-button';

export function ShiftCard({ shift }: { shift: Shift }) {
  const { now, zone } = useDeviceTime();
  const openDetail = useOpenDetail();

  return (
    <Card isFlush>
      <Touchable onPress={() => openDetail(`/shift/${shift.id}`)} style={styles.summary}>
        <Row justify="space-between" wrap>
          <Text variant="overline" color="muted">
            {describeShiftTiming(shift, now, zone)}
          </Text>
          <ShiftStateBadge state={shift.state} />
        </Row>
        <TimeRange shift={shift} zone={zone} variant="display" />
        {shift.state !== 'cancelled' && <DayStrip period={shift} zone={zone} />}
        <Row>
          <Column fill>
            <SiteAddress site={shift.site} />
          </Column>
          <Icon glyph={ChevronRight} />
        </Row>
        {shift.notes ? <Text numberOfLines={4}>{shift.notes}</Text> : null}
        <AbsenceNotice shiftId={shift.id} />
      </Touchable>
      <Row wrap style={styles.actions}>
        <DirectionsButton site={shift.site} fill />
        <ConfirmShiftButton shift={shift} fill />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, gap: spacing.sm },
  actions: { padding: spacing.lg, paddingTop: 0 },
});
