import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { usePagedQuery } from '@/data/use-paged-query';
import { Choice } from '@/ui/choice';
import { DayStepper } from '@/ui/day-stepper';
import { EmptyState } from '@/ui/empty-state';
import { LinkButton } from '@/ui/navigation/link-button';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { shiftEndpoints, type ShiftState } from '@scheduling/domain/api/shifts';
import { type CalendarDate, getDayRange } from '@scheduling/domain/time/calendar';
import { formatRelativeDay } from '@scheduling/domain/time/format';

import { useCompanyToday, useCompanyZone } from '../../company/use-company';

import { ManagedShiftRow } from './managed-shift-row';

export function DayShiftsScreen() {
  const today = useCompanyToday();
  const [date = today, setDate] = useState<CalendarDate>();
  const [state, setState] = useState<ShiftState>();
  const range = getDayRange(date, useCompanyZone());
  const query = usePagedQuery(shiftEndpoints.listManagedShifts, { ...range, state });
  const { data: counts } = useApiQuery(shiftEndpoints.countManagedShifts, range);

  const filters = [
    {
      value: undefined,
      label: counts ? `All (${counts.assigned + counts.confirmed + counts.cancelled})` : 'All',
    },
    { value: 'assigned', label: counts ? `Not confirmed (${counts.assigned})` : 'Not confirmed' },
  ] as const;

  return (
    <Screen
      title="Shifts"
      subtitle={formatRelativeDay(date, today)}
      actions={
        <LinkButton
          label="New shift"
          icon={Plus}
          variant="masthead"
          href={`/manage/shift/new?date=${date}`}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        header={
          <>
            <DayStepper date={date} onChange={setDate} />
            <Choice label="Filter" options={filters} value={state} onChange={setState} />
          </>
        }
        renderItem={(shift) => <ManagedShiftRow shift={shift} showsDate={false} />}
        emptyState={
          <EmptyState
            icon={CalendarClock}
            title={state ? 'Everything is confirmed' : 'No shifts on this day'}
            message={state ? undefined : 'Add one with the + button above.'}
          />
        }
      />
    </Screen>
  );
}
