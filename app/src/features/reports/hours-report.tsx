import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { usePagedQuery } from '@/data/use-paged-query';
import { Card } from '@/ui/card';
import { DownloadButton } from '@/ui/download-button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { Text } from '@/ui/text';
import { limits } from '@scheduling/domain/api/limits';
import { reportEndpoints } from '@scheduling/domain/api/reports';
import type { HourTotals } from '@scheduling/domain/reports/premium-hours';
import { formatHours } from '@scheduling/domain/shifts/period';
import { formatCount } from '@scheduling/domain/text/format-count';
import type { DateRange } from '@scheduling/domain/time/day-number';

import { useCompany } from '../company/use-company';

interface HoursReportProps {
  /** Undefined while the typed dates are no valid range. */
  dates: DateRange | undefined;
  by: 'person' | 'site';
  controls: ReactNode;
}

function describeTotals({ shiftCount, nightHours, sundayHours, holidayHours }: HourTotals): string {
  return `${formatCount(shiftCount, 'shift')} · Night ${formatHours(nightHours)} · Sunday ${formatHours(sundayHours)} · Holiday ${formatHours(holidayHours)}`;
}

export function HoursReport({ dates, by, controls }: HoursReportProps) {
  const query = usePagedQuery(
    reportEndpoints.listHours,
    { ...dates, by },
    { enabled: dates !== undefined },
  );
  return (
    <QueryList
      query={query}
      items={dates ? query.data : []}
      header={
        <>
          {controls}
          {dates && query.data?.length !== 0 && <TotalCard dates={dates} by={by} />}
        </>
      }
      renderItem={(row) => (
        <ListRow
          title={row.name}
          subtitle={describeTotals(row)}
          trailing={<Text variant="heading">{formatHours(row.hours)}</Text>}
        />
      )}
      emptyState={
        <EmptyState
          icon={Clock}
          title={
            dates ? 'No shifts in this period' : `Choose a period of 1 to ${limits.planDays} days`
          }
        />
      }
    />
  );
}

function TotalCard({ dates, by }: Pick<HoursReportProps, 'by'> & { dates: DateRange }) {
  const totals = useApiQuery(reportEndpoints.getHoursTotal, dates).data;
  const lacksRegion = useCompany().data?.holidayRegion === null;
  const input = { ...dates, by };
  const fileName = `scheduled-hours-by-${by}-${dates.fromDate}`;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Column gap="none">
          <Text variant="overline" color="muted">
            Scheduled hours
          </Text>
          <Text variant="display">{totals ? formatHours(totals.hours) : '…'}</Text>
        </Column>
        <Row wrap>
          <DownloadButton
            label="CSV"
            endpoint={reportEndpoints.exportHoursCsv}
            input={input}
            fileName={`${fileName}.csv`}
          />
          <DownloadButton
            label="Excel"
            endpoint={reportEndpoints.exportHoursXlsx}
            input={input}
            fileName={`${fileName}.xlsx`}
          />
        </Row>
      </Row>
      <Text>{totals ? describeTotals(totals) : '…'}</Text>
      <Text variant="small" color="muted">
        Planned time, not clocked time. Drafts and cancelled shifts do not count.
        {lacksRegion && ' Choose your region under Settings to count public holidays.'}
      </Text>
    </Card>
  );
}
