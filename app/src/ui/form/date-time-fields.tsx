import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';

import { useServices } from '@/data/services';
import type { CalendarDate, ClockTime } from '@scheduling/domain/time/calendar';

import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';

import { FieldFrame, type FieldProps, useField } from './field';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  CalendarDate | null
> {
  /** The field can be cleared, which sets it to null. */
  isOptional?: boolean;
}

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  const { label, hint, isOptional } = props;
  const { DatePicker } = useServices();
  const { value, setValue, problem } = useField<Values, CalendarDate | null>(props);
  const emptyValue = isOptional ? null : '';

  return (
    <FieldFrame label={isOptional ? `${label} (optional)` : label} hint={hint} problem={problem}>
      <Row gap="xs">
        <Column fill>
          <DatePicker
            onSubmit={props.form.submit}
            label={label}
            value={value ?? ''}
            hasError={problem !== undefined}
            onChange={(date) => setValue(date || emptyValue)}
          />
        </Column>
        {isOptional && value ? (
          <IconButton icon={X} label="Clear date" color="muted" onPress={() => setValue(null)} />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

export function TimeField<Values extends FieldValues>(props: FieldProps<Values, ClockTime>) {
  const { label, hint } = props;
  const { TimePicker } = useServices();
  const { value = '', setValue, problem } = useField<Values, ClockTime>(props);
  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <TimePicker
        onSubmit={props.form.submit}
        label={label}
        value={value}
        hasError={problem !== undefined}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
