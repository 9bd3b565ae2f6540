import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { Card } from '@/ui/card';
import { DateRangeFields } from '@/ui/form/date-range-fields';
import { FormBody } from '@/ui/form/form-body';
import { TextField } from '@/ui/form/text-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { useValidValues } from '@/ui/form/use-valid-values';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/navigation/navigate';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { Text } from '@/ui/text';
import { type TimeOff, timeOffEndpoints } from '@scheduling/domain/api/time-off';
import { formatDateRange } from '@scheduling/domain/time/format';

import { useUserName } from '../users/use-user-name';

import { AffectedShifts } from './affected-shifts';
import { TimeOffBadge } from './time-off-badge';

const { decideTimeOff, getTimeOff, grantTimeOff } = timeOffEndpoints;

function useReleaseChoice() {
  const [isChecked, setIsChecked] = useState(false);
  return { isChecked, onPress: () => setIsChecked(!isChecked) };
}

export function GrantTimeOffScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const release = useReleaseChoice();
  const save = useSaveAndClose(grantTimeOff, 'Time off entered');
  const form = useShapeForm({
    shape: grantTimeOff.input,
    defaultValues: { fromDate: '', untilDate: '', note: '' },
    onSubmit: (input) => save({ id, ...input, releaseShifts: release.isChecked }),
  });
  const dates = useValidValues(form, grantTimeOff.input);
  const userName = useUserName(id);

  return (
    <Screen title="Enter time off" subtitle={userName}>
      <FormBody form={form} submitLabel="Save and notify">
        <DateRangeFields form={form} />
        <TextField form={form} name="note" label="Note (optional)" hint="The employee sees it." />
        {dates && (
          <AffectedShifts
            userId={id}
            fromDate={dates.fromDate}
            untilDate={dates.untilDate}
            release={release}
          />
        )}
      </FormBody>
    </Screen>
  );
}

export function TimeOffDecisionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getTimeOff, { id });
  return (
    <Screen title="Time off" subtitle={query.data?.userName}>
      <QueryBody query={query}>{(timeOff) => <TimeOffDecision timeOff={timeOff} />}</QueryBody>
    </Screen>
  );
}

function TimeOffDecision({ timeOff }: { timeOff: TimeOff }) {
  const { id, userId, userName, fromDate, untilDate, note, state } = timeOff;
  const release = useReleaseChoice();
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="heading">{formatDateRange(timeOff)}</Text>
          <TimeOffBadge state={state} />
        </Row>
        {note ? <Text>{note}</Text> : null}
      </Card>
      <AffectedShifts
        userId={userId}
        fromDate={fromDate}
        untilDate={untilDate}
        release={state === 'approved' ? undefined : release}
      />
      <Row wrap>
        {state !== 'declined' && (
          <ActionButton
            label={state === 'approved' ? 'Take back approval' : 'Decline'}
            variant="danger"
            fill
            endpoint={decideTimeOff}
            input={{ id, state: 'declined' }}
            confirmation={{
              title: 'Decline this time off?',
              message: `${userName} is told at once.`,
            }}
            onSuccess={goBack}
          />
        )}
        {state !== 'approved' && (
          <ActionButton
            label="Approve"
            variant="primary"
            fill
            endpoint={decideTimeOff}
            input={{ id, state: 'approved', releaseShifts: release.isChecked }}
            successMessage="Time off approved"
          />
        )}
      </Row>
    </>
  );
}
