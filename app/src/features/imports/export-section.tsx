import { useState } from 'react';

import { Card, Section } from '@/ui/card';
import { toOptions } from '@/ui/choice';
import { DownloadButton } from '@/ui/download-button';
import { Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import type { ImportKind } from '@scheduling/domain/api/import-report';
import { importEndpoints } from '@scheduling/domain/api/imports';
import { addMonths, getMonthOfDate } from '@scheduling/domain/time/calendar';
import { getMonthDates } from '@scheduling/domain/time/day-number';
import { formatMonth } from '@scheduling/domain/time/format';

import { useCompanyToday } from '../company/use-company';

const formatOptions = toOptions({ xlsx: 'Excel', csv: 'CSV' });

const exportsByKind = {
  people: { endpoint: importEndpoints.exportPeople, contents: 'Your active employees' },
  sites: { endpoint: importEndpoints.exportSites, contents: 'Your sites' },
  shifts: { endpoint: importEndpoints.exportShifts, contents: "A month's shifts and drafts" },
};

export function ExportSection({ kind }: { kind: ImportKind }) {
  const [month, setMonth] = useState(getMonthOfDate(useCompanyToday()));
  const { endpoint, contents } = exportsByKind[kind];
  const isMonthly = kind === 'shifts';

  return (
    <Section title={`Export ${kind}`}>
      <Card>
        <Text>{contents}, in the form that the import reads.</Text>
        {isMonthly && (
          <Stepper unit="month" onStep={(step) => setMonth(addMonths(month, step))}>
            <Text variant="heading" isCentered>
              {formatMonth(month)}
            </Text>
          </Stepper>
        )}
        <Row wrap>
          {formatOptions.map(({ value: format, label }) => (
            <DownloadButton
              key={format}
              label={label}
              endpoint={endpoint}
              input={{ format, ...(isMonthly && getMonthDates(month)) }}
              fileName={`${isMonthly ? `${kind}-${month}` : kind}.${format}`}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
