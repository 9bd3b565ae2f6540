import { useState } from 'react';

import { useDeviceTime } from '@/data/device-time';
import { ActionButton } from '@/ui/action-button';
import { Choice } from '@/ui/choice';
import { FieldFrame } from '@/ui/form/field';
import { Row } from '@/ui/layout';
import { offerEndpoints, type OwnOffer } from '@scheduling/domain/api/offers';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';
import { hasStarted } from '@scheduling/domain/shifts/period';

import { useUpcomingShifts } from '../../shifts/employee/shift-queries';

const arrivalOptions = [5, 10, 15, 20, 30, 45, 60, 90].map((value) => ({
  value,
  label: `${value} min`,
}));

const labelsByKind = {
  vacancy: { accept: 'Claim this shift', decline: 'No thanks' },
  call_out: { accept: 'Coming', decline: 'Not coming' },
  handover: { accept: 'Take this shift', decline: 'Decline' },
  swap: { accept: 'Agree to swap', decline: 'Decline' },
};

export function OfferAnswers({ offer: { id, kind, answer } }: { offer: OwnOffer }) {
  const [minutesToArrival, setMinutesToArrival] = useState<number>();
  const [returnShiftId, setReturnShiftId] = useState<string>();
  const isIncomplete =
    (kind === 'call_out' && !minutesToArrival) || (kind === 'swap' && !returnShiftId);
  const labels = labelsByKind[kind];

  return (
    <>
      {kind === 'call_out' && (
        <FieldFrame label="How soon can you be there?">
          <Choice
            label="Minutes to arrival"
            options={arrivalOptions}
            value={minutesToArrival}
            onChange={setMinutesToArrival}
          />
        </FieldFrame>
      )}
      {kind === 'swap' && <ReturnShiftChoice value={returnShiftId} onChange={setReturnShiftId} />}
      <Row wrap>
        {answer === null && (
          <ActionButton
            label={labels.decline}
            fill
            endpoint={offerEndpoints.answerOffer}
            input={{ id, answer: 'declined' }}
          />
        )}
        <ActionButton
          label={labels.accept}
          variant="primary"
          fill
          isDisabled={isIncomplete}
          endpoint={offerEndpoints.answerOffer}
          input={{ id, answer: 'accepted', minutesToArrival, returnShiftId }}
        />
      </Row>
    </>
  );
}

function ReturnShiftChoice(props: {
  value: string | undefined;
  onChange: (shiftId: string) => void;
}) {
  const { now, zone } = useDeviceTime();
  const { data: shifts = [] } = useUpcomingShifts();
  const options = shifts
    .filter((shift) => shift.state !== 'cancelled' && !hasStarted(shift, now))
    .map((shift) => ({ value: shift.id, label: describeDatedShift(shift, shift.site.name, zone) }));
  return (
    <FieldFrame
      label="Which of yours do you give in return?"
      hint={
        options.length > 0
          ? 'Your colleague sees only that one.'
          : 'You have no future shift to give.'
      }
    >
      <Choice label="Shift in return" options={options} {...props} />
    </FieldFrame>
  );
}
