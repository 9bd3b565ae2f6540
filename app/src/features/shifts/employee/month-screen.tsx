import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { useDeviceTime } from '@/data/device-time';
import { Card, RowGroup, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { formatHours } from '@scheduling/domain/shifts/period';
import {
  type MonthSummary,
  type SiteTotal,
  summarizeMonth,
} from '@scheduling/domain/shifts/schedule';
import { formatCount } from '@scheduling/domain/text/format-count';
import { addMonths, getMonthOfDate } from '@scheduling/domain/time/calendar';
import { formatMonth } from '@scheduling/domain/time/format';

import { useMonthShifts } from './shift-queries';
import { ShiftRow } from './shift-row';

export function MonthScreen() {
  const { today, zone } = useDeviceTime();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonthOfDate(today), monthOffset);
  const query = useMonthShifts(month);
  const summary = query.data && summarizeMonth(query.data, zone);

  return (
    <Screen
      title={formatMonth(month)}
      subtitle="Month schedule"
      actions={
        <Stepper
          unit="month"
          color="onMasthead"
          onStep={(step) => setMonthOffset(monthOffset + step)}
        />
      }
    >
      <QueryList
        key={month}
        query={query}
        items={summary?.days.map((day) => ({ ...day, id: day.date }))}
        header={summary && <MonthTotal summary={summary} />}
        renderItem={(day) =>
          day.shifts.map((shift, index) => (
            <ShiftRow key={shift.id} shift={shift} showsDate={index === 0} />
          ))
        }
        footer={summary && summary.sites.length > 0 && <Locations sites={summary.sites} />}
        emptyState={<EmptyState icon={CalendarDays} title="No shifts this month" />}
      />
    </Screen>
  );
}

function MonthTotal({ summary }: { summary: MonthSummary }) {
  return (
    <Card>
      <Row justify="space-between" align="baseline" wrap>
        <Row align="baseline">
          <Text variant="overline" color="muted">
            Total
          </Text>
          <Text variant="display">{formatHours(summary.hours)}</Text>
        </Row>
        <Text color="muted">
          {formatCount(summary.shiftCount, 'shift')},{' '}
          {formatCount(summary.sites.length, 'location')}
        </Text>
      </Row>
    </Card>
  );
}

function Locations({ sites }: { sites: SiteTotal[] }) {
  return (
    <Section title="Locations">
      <RowGroup>
        {sites.map(({ site, shiftCount, hours }) => (
          <ListRow key={site.id} icon={MapPin} title={site.name} subtitle={site.address}>
            <Text variant="small" color="muted">
              {formatCount(shiftCount, 'shift')}, {formatHours(hours)}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
