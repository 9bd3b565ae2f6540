import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useDeviceTime } from '@/data/device-time';
import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { LinkRow } from '@/ui/navigation/link-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { limits } from '@scheduling/domain/api/limits';
import { shiftEndpoints } from '@scheduling/domain/api/shifts';
import { hasEnded } from '@scheduling/domain/shifts/period';
import { addDays, getDayRange } from '@scheduling/domain/time/calendar';

import { CoverageGapNotices, useAffectedShiftIds } from '../../attention/coverage-gap-notices';
import { useUserName } from '../../users/use-user-name';

import { ManagedShiftRow } from './managed-shift-row';

const PREVIEW_COUNT = 3;

function useFutureShifts(userId: string, limit = 50) {
  const { now, today, zone } = useDeviceTime();
  // From yesterday, to include a night shift that is still running.
  const { from } = getDayRange(addDays(today, -1), zone);
  const query = usePagedQuery(shiftEndpoints.listManagedShifts, { from, userId, limit });
  return {
    query,
    shifts: query.data?.filter((shift) => shift.state !== 'cancelled' && !hasEnded(shift, now)),
  };
}

export function UserShiftsSection({ userId }: { userId: string }) {
  const { shifts } = useFutureShifts(userId);
  if (!shifts?.length) return null;
  return (
    <Section title="Future shifts">
      <CoverageGapNotices userId={userId} />
      <RowGroup>
        {shifts.slice(0, PREVIEW_COUNT).map((shift) => (
          <ManagedShiftRow key={shift.id} shift={shift} showsUser={false} />
        ))}
        {shifts.length > PREVIEW_COUNT && (
          <LinkRow title="All future shifts" href={`/manage/employee/${userId}/shifts`} />
        )}
      </RowGroup>
    </Section>
  );
}

export function UserShiftsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, shifts } = useFutureShifts(id);
  const userName = useUserName(id);
  return (
    <Screen title="Future shifts" subtitle={userName}>
      <QueryList
        query={query}
        items={shifts}
        renderItem={(shift) => <ManagedShiftRow shift={shift} showsUser={false} />}
        emptyState={<EmptyState icon={CalendarClock} title="No future shifts" />}
      />
    </Screen>
  );
}

export function UserAffectedShiftsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ids = useAffectedShiftIds(id);
  const { query, shifts } = useFutureShifts(id, limits.pageSize);
  const userName = useUserName(id);
  return (
    <Screen title="Affected shifts" subtitle={userName}>
      <QueryList
        query={query}
        items={ids && shifts?.filter((shift) => ids.has(shift.id))}
        renderItem={(shift) => <ManagedShiftRow shift={shift} showsUser={false} />}
        emptyState={<EmptyState icon={CalendarClock} title="No shift is affected any more" />}
      />
    </Screen>
  );
}
