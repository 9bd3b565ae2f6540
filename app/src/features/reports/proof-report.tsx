import Printer from 'lucide-react-native/icons/printer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useServices } from '@/data/services';
import { useApiQuery } from '@/data/use-api-query';
import { showErrorToast } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { DownloadButton } from '@/ui/download-button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { renderPrintedTable } from '@/ui/print-table';
import { QueryList } from '@/ui/screen/query-list';
import { Text } from '@/ui/text';
import { type ProofRow, reportEndpoints } from '@scheduling/domain/api/reports';
import {
  describeHeldQualification,
  PROOF_COLUMNS,
  toProofCells,
} from '@scheduling/domain/reports/proof-table';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import type { DateRange } from '@scheduling/domain/time/day-number';
import { formatDate } from '@scheduling/domain/time/format';

import { useCompany, useCompanyToday } from '../company/use-company';
import { DateBlock } from '../shifts/date-block';
import { TimeRange } from '../shifts/time-range';
import type { SiteOption } from '../sites/site-options';

interface ProofReportProps {
  dates: DateRange | undefined;
  site: SiteOption | undefined;
  controls: ReactNode;
}

export function ProofReport({ dates, site, controls }: ProofReportProps) {
  const isComplete = dates !== undefined && site !== undefined;
  const query = useApiQuery(
    reportEndpoints.listLicensingProof,
    { fromDate: '', untilDate: '', ...dates, siteId: site?.id ?? '' },
    { enabled: isComplete },
  );
  const rows = isComplete ? query.data : [];
  return (
    <QueryList
      query={query}
      items={rows}
      header={
        <>
          {controls}
          {isComplete && rows && rows.length > 0 && (
            <ProofActions dates={dates} site={site} rows={rows} />
          )}
        </>
      }
      renderItem={(row) => <ProofShiftRow row={row} />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={isComplete ? 'No shifts in this period' : 'Choose a site and a period'}
        />
      }
    />
  );
}

function ProofActions({
  dates,
  site,
  rows,
}: {
  dates: DateRange;
  site: SiteOption;
  rows: ProofRow[];
}) {
  const { sharing } = useServices();
  const companyName = useCompany().data?.name ?? '';
  const today = useCompanyToday();

  function printProof() {
    const subtitle = `${companyName}. Shifts scheduled from ${formatDate(dates.fromDate)} to ${formatDate(dates.untilDate)}, as recorded on ${formatDate(today)}.`;
    const table = {
      title: `Proof of licensing: ${site.name}`,
      subtitle,
      columns: PROOF_COLUMNS,
      rows: rows.map(toProofCells),
    };
    return sharing.printHtml(renderPrintedTable(table)).catch(showErrorToast);
  }

  return (
    <Row wrap>
      <Button label="Print" icon={Printer} variant="primary" onPress={printProof} />
      <DownloadButton
        label="Excel"
        endpoint={reportEndpoints.exportLicensingProof}
        input={{ ...dates, siteId: site.id }}
        fileName={`licensing-${dates.fromDate}.xlsx`}
      />
    </Row>
  );
}

function ProofShiftRow({ row }: { row: ProofRow }) {
  return (
    <ListRow
      leading={<DateBlock date={getStartDate(row, row.zone)} />}
      title={<TimeRange shift={row} zone={row.zone} />}
    >
      <Text variant="label">{[row.userName, row.guardId].filter(Boolean).join(' · ')}</Text>
      {row.qualifications.map(describeHeldQualification).map((line, index) => (
        <Text key={index} variant="small" color="muted">
          {line}
        </Text>
      ))}
      {row.gaps.map((gap) => (
        <Text key={gap} variant="label" color="critical">
          Not covered: {gap}
        </Text>
      ))}
    </ListRow>
  );
}
