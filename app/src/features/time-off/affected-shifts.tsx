import { StyleSheet } from 'react-native';

import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { Checkbox } from '@/ui/checkbox';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryPlaceholder } from '@/ui/screen/query-status';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import { limits } from '@scheduling/domain/api/limits';
import { type ManagedShift, shiftEndpoints } from '@scheduling/domain/api/shifts';
import { touchesDates } from '@scheduling/domain/shifts/daily-period';
import { addDays } from '@scheduling/domain/time/calendar';
import { type DateRange, toInstantRange } from '@scheduling/domain/time/day-number';

import { useCompanyZone } from '../company/use-company';
import { ManagedShiftRow } from '../shifts/manager/managed-shift-row';

const RELEASE_LABEL = 'Cancel those that have not started';

interface AffectedShiftsProps extends DateRange {
  userId: string;
  /** Absent once there is nothing left to decide. */
  release?: { isChecked: boolean; onPress: () => void };
}

export function AffectedShifts({ userId, release, ...dates }: AffectedShiftsProps) {
  const zone = useCompanyZone();
  const { from, to } = toInstantRange(
    { fromDate: addDays(dates.fromDate, -2), untilDate: addDays(dates.untilDate, 1) },
    zone,
  );
  const isAffected = (shift: ManagedShift) =>
    shift.state !== 'cancelled' && touchesDates(shift, dates, shift.site.timeZone ?? zone);
  const query = usePagedQuery(shiftEndpoints.listManagedShifts, {
    userId,
    from,
    to,
    limit: limits.pageSize,
  });
  const shifts = query.data?.filter(isAffected);
  if (!shifts) return <QueryPlaceholder query={query} />;

  return (
    <Section title="Shifts affected">
      {release && shifts.length > 0 && (
        <Row gap="md" style={styles.release}>
          <Checkbox label={RELEASE_LABEL} {...release} />
          <Text aria-hidden onPress={release.onPress}>
            {RELEASE_LABEL}
          </Text>
        </Row>
      )}
      <RowGroup>
        {shifts.map((shift) => (
          <ManagedShiftRow key={shift.id} shift={shift} showsUser={false} />
        ))}
        {shifts.length === 0 && <ListRow title="None" />}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ release: { minHeight: TOUCH_TARGET } });
