import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { showErrorToast } from '@/ui/action-button';
import { type ButtonProps, OnlineButton } from '@/ui/button';
import { showToast } from '@/ui/overlay/toast';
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
  const confirm = useApiMutation(shiftEndpoints.confirmShift, {
    updateCache: replaceCachedShift,
    onSuccess: () => showToast('Shift confirmed'),
    onError: showErrorToast,
  });
  if (!isOpenShift(shift, now)) return null;
  return (
    <OnlineButton
      label="Confirm"
      accessibilityLabel={`Confirm ${describeDatedShift(shift, shift.site.name, zone)}`}
      variant={variant}
      fill={fill}
      isPending={confirm.isPending}
      onPress={() => confirm.mutate({ id: shift.id, version: shift.version })}
    />
  );
}
