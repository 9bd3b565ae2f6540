import { ALL_WEEKDAYS, type Recurrence } from '@scheduling/domain/time/day-number';
import { formatWeekday } from '@scheduling/domain/time/format';

import { DateField } from './date-time-fields';
import { MultiChoiceField } from './multi-choice-field';
import { narrowForm, type ShapeForm } from './use-shape-form';

const weekdayOptions = ALL_WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }));

export function RecurrenceFields<Values extends Recurrence>(props: { form: ShapeForm<Values> }) {
  const form = narrowForm<Recurrence, Values>(props.form);
  return (
    <>
      <MultiChoiceField form={form} name="weekdays" label="Starting on" options={weekdayOptions} />
      <DateField form={form} name="fromDate" label="First day" />
      <DateField form={form} name="untilDate" label="Last day" isOptional />
    </>
  );
}
