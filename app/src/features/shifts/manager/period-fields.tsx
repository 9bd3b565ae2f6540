import { type FieldValues, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/ui/form/choice-field';
import { DateField, TimeField } from '@/ui/form/date-time-fields';
import { FieldRow } from '@/ui/form/field-row';
import { FormError, narrowForm, type ShapeForm } from '@/ui/form/use-shape-form';
import { Text } from '@/ui/text';
import { calendarDate, clockTime } from '@scheduling/domain/api/primitives';
import { object, oneOf, optional } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';
import {
  endsOnLaterDay,
  formatHours,
  getDurationHours,
  type Period,
} from '@scheduling/domain/shifts/period';
import {
  findCandidateInstants,
  resolveTypedPeriod,
  type TypedPeriod,
} from '@scheduling/domain/shifts/typed-period';
import { formatDay } from '@scheduling/domain/time/format';

const occurrence = optional(oneOf('first', 'second'));

export const typedPeriodFields = {
  date: calendarDate,
  startTime: clockTime,
  endTime: clockTime,
  startOccurrence: occurrence,
  endOccurrence: occurrence,
};
const typedPeriod = object(typedPeriodFields);

const occurrenceOptions = [
  { value: 'first', label: 'Before the clocks go back' },
  { value: 'second', label: 'After the clocks go back' },
] as const;

/** For a form's `onSubmit`: a time that cannot be resolved is reported under its field. */
export function requirePeriod(typed: TypedPeriod, zone: string): Period {
  const { period, problems } = resolveTypedPeriod(typed, zone);
  if (problems) throw new FormError(problems);
  return period;
}

interface PeriodFieldsProps<Values extends FieldValues> {
  form: ShapeForm<Values>;
  zone: string;
  zoneLabel?: string;
}

/** Date, start and end in the site's zone, for any form that includes `typedPeriodFields`. */
export function PeriodFields<Values extends TypedPeriod>({
  zone,
  zoneLabel,
  ...props
}: PeriodFieldsProps<Values>) {
  const form = narrowForm<TypedPeriod, Values>(props.form);
  const { date, startTime, endTime, startOccurrence, endOccurrence } = useWatch({
    control: form.control,
  });
  const typed = validate(typedPeriod, { date, startTime, endTime, startOccurrence, endOccurrence });

  return (
    <>
      <DateField form={form} name="date" label="Date" />
      <FieldRow>
        <TimeField form={form} name="startTime" label="Start" hint={zoneLabel} />
        <TimeField form={form} name="endTime" label="End" />
      </FieldRow>
      {typed.isValid && <PeriodPreview form={form} typed={typed.value} zone={zone} />}
    </>
  );
}

function PeriodPreview({
  form,
  typed,
  zone,
}: PeriodFieldsProps<TypedPeriod> & { typed: TypedPeriod }) {
  const { starts, ends } = findCandidateInstants(typed, zone);
  const { period } = resolveTypedPeriod(typed, zone);
  return (
    <>
      {starts.length > 1 && (
        <ChoiceField
          form={form}
          name="startOccurrence"
          label={`Which ${typed.startTime}?`}
          options={occurrenceOptions}
        />
      )}
      {ends.length > 1 && (
        <ChoiceField
          form={form}
          name="endOccurrence"
          label={`Which ${typed.endTime}?`}
          options={occurrenceOptions}
        />
      )}
      {period && (
        <Text variant="small" color="muted">
          {formatHours(getDurationHours(period))} from {formatDay(typed.date)}
          {endsOnLaterDay(period, zone) && ', ending the next day'}
        </Text>
      )}
    </>
  );
}
