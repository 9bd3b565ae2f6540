import { useDeviceTime } from '@/data/device-time';
import { ActionButton } from '@/ui/action-button';
import type { ButtonProps } from '@/ui/button';
import { type Shift, shiftEndpoints } from '@scheduling/domain/api/shifts';
import { isOpenShift } from '@scheduling/domain/shifts/confirmation';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';

import { replaceCachedShift } from './replace-cached-shift';

interface ConfirmShiftButtonProps extends Pick<ButtonProps, 'variant' | 'fill'> {
  shift: Shift;
}

/** Sends the version on screen, so that a guard never confirms a change they have not seen. */
export function ConfirmShiftButton({ shift, variant = 'primary', fill }: ConfirmShiftButtonProps) {
  const { now, zone } = useDeviceTime();
  if (!isOpenShift(shift, now)) return null;
  return (
    <ActionButton
      label="Confirm"
      accessibilityLabel={`Confirm ${describeDatedShift(shift, shift.site.name, zone)}`}
      variant={variant}
      fill={fill}
      endpoint={shiftEndpoints.confirmShift}
      input={{ id: shift.id, version: shift.version }}
      updateCache={replaceCachedShift}
      successMessage="Shift confirmed"
    />
  );
}
