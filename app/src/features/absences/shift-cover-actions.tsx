import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';

import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { ActionButton } from '@/ui/action-button';
import { OnlineButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ReasonDialog } from '@/ui/form/reason-dialog';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { showToast } from '@/ui/overlay/toast';
import { absenceEndpoints } from '@scheduling/domain/api/absences';
import type { Shift } from '@scheduling/domain/api/shifts';
import { hasEnded, hasStarted } from '@scheduling/domain/shifts/period';

import { OwnOfferRow, usePendingOffers } from '../offers/employee/pending-offers';

import { useAbsence } from './absence-notice';

/** The ways in which a guard can get out of a shift. */
export function ShiftCoverActions({ shift }: { shift: Shift }) {
  const { id } = shift;
  const { now } = useDeviceTime();
  const absence = useAbsence(id);
  const exchange = usePendingOffers().find(
    (offer) => offer.shiftId === id || offer.returnShift?.id === id,
  );
  const [isReporting, setIsReporting] = useState(false);
  const report = useApiMutation(absenceEndpoints.reportAbsence, {
    onSuccess: () => showToast('Your managers have been told'),
  });
  if (shift.state === 'cancelled' || hasEnded(shift, now)) return null;

  return (
    <>
      {exchange && (
        <RowGroup>
          <OwnOfferRow offer={exchange} />
        </RowGroup>
      )}
      <Row wrap>
        {!exchange && !hasStarted(shift, now) && (
          <LinkButton
            label="Hand over or swap"
            icon={ArrowLeftRight}
            fill
            href={`/shift/${id}/exchange`}
          />
        )}
        {absence ? (
          <ActionButton
            label="I can work after all"
            fill
            endpoint={absenceEndpoints.retractAbsence}
            input={{ id }}
            successMessage="Your managers have been told"
          />
        ) : (
          <OnlineButton
            label="Can't work"
            variant="danger"
            fill
            onPress={() => setIsReporting(true)}
          />
        )}
      </Row>
      {isReporting && (
        <ReasonDialog
          title="Can't work this shift?"
          hint="Only your managers see this."
          submitLabel="Tell my managers"
          onSubmit={(reason) => report.mutateAsync({ id, reason })}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
