import { useState } from 'react';

import { Choice, toOptions } from '@/ui/choice';
import { DateRangeFields } from '@/ui/form/date-range-fields';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { useValidValues } from '@/ui/form/use-valid-values';
import { Screen } from '@/ui/screen/screen';
import { Stepper } from '@/ui/stepper';
import { dateRangeFields, withDateRange } from '@scheduling/domain/api/ranges';
import { anyObject, object, optional } from '@scheduling/domain/api/shape';
import { addMonths, getMonthOfDate } from '@scheduling/domain/time/calendar';
import { getMonthDates } from '@scheduling/domain/time/day-number';

import { useCompanyToday } from '../company/use-company';
import { SiteField, type SiteOption } from '../sites/site-options';

import { HoursReport } from './hours-report';
import { ProofReport } from './proof-report';

const reportFilters = withDateRange(
  object({ ...dateRangeFields, site: optional(anyObject<SiteOption>()) }),
);

const reportLabels = {
  person: 'Hours by person',
  site: 'Hours by site',
  proof: 'Proof of licensing',
};

export function ReportsScreen() {
  const today = useCompanyToday();
  const [report, setReport] = useState<keyof typeof reportLabels>('person');
  const form = useShapeForm({
    shape: reportFilters,
    defaultValues: getMonthDates(today),
    onSubmit: () => Promise.resolve(),
  });
  const filters = useValidValues(form, reportFilters);
  const dates = filters && { fromDate: filters.fromDate, untilDate: filters.untilDate };

  function stepMonth(step: number) {
    const month = addMonths(getMonthOfDate(dates?.fromDate ?? today), step);
    form.reset({ ...form.getValues(), ...getMonthDates(month) });
  }

  const controls = (
    <>
      <Choice
        label="Report"
        options={toOptions(reportLabels)}
        value={report}
        onChange={setReport}
      />
      <DateRangeFields form={form} />
      {report === 'proof' && <SiteField form={form} name="site" label="Site" />}
    </>
  );

  return (
    <Screen
      title="Reports"
      actions={<Stepper unit="month" color="onMasthead" onStep={stepMonth} />}
    >
      {report === 'proof' ? (
        <ProofReport dates={dates} site={filters?.site} controls={controls} />
      ) : (
        <HoursReport dates={dates} by={report} controls={controls} />
      )}
    </Screen>
  );
}
