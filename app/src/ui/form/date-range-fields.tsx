import type { DateRange } from '@scheduling/domain/time/day-number';

import { DateField } from './date-time-fields';
import { FieldRow } from './field-row';
import { narrowForm, type ShapeForm } from './use-shape-form';

export function DateRangeFields<Values extends DateRange>(props: { form: ShapeForm<Values> }) {
  const form = narrowForm<DateRange, Values>(props.form);
  return (
    <FieldRow minFieldWidth={160}>
      <DateField form={form} name="fromDate" label="First day" />
      <DateField form={form} name="untilDate" label="Last day" />
    </FieldRow>
  );
}
