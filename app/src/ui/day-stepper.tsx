import { useServices } from '@/data/services';
import { calendarDate } from '@scheduling/domain/api/primitives';
import { validate } from '@scheduling/domain/api/validate';
import { addDays, type CalendarDate } from '@scheduling/domain/time/calendar';

import { Stepper } from './stepper';

interface DayStepperProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps) {
  const { DatePicker } = useServices();

  function acceptCompleteDate(typedDate: string) {
    if (validate(calendarDate, typedDate).isValid) onChange(typedDate);
  }

  return (
    <Stepper unit="day" onStep={(step) => onChange(addDays(date, step))}>
      <DatePicker label="Shown day" value={date} onChange={acceptCompleteDate} />
    </Stepper>
  );
}
