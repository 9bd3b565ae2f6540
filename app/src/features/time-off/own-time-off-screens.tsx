import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import { usePagedQuery } from '@/data/use-paged-query';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { DateRangeFields } from '@/ui/form/date-range-fields';
import { FormBody } from '@/ui/form/form-body';
import { TextField } from '@/ui/form/text-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LinkButton } from '@/ui/navigation/link-button';
import { QueryList } from '@/ui/screen/query-list';
import { Screen, ScreenFooter } from '@/ui/screen/screen';
import { timeOffEndpoints } from '@scheduling/domain/api/time-off';
import { formatDateRange } from '@scheduling/domain/time/format';

import { TimeOffBadge } from './time-off-badge';

export function OwnTimeOffScreen() {
  const query = usePagedQuery(timeOffEndpoints.listTimeOff, {});
  return (
    <Screen title="Time off">
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ id, note, state, ...dates }) => (
          <ListRow
            title={formatDateRange(dates)}
            subtitle={note}
            trailing={
              <Row wrap>
                <TimeOffBadge state={state} />
                {state === 'requested' && (
                  <ActionButton
                    label="Withdraw"
                    variant="plain"
                    endpoint={timeOffEndpoints.withdrawTimeOff}
                    input={{ id }}
                    successMessage="Request withdrawn"
                  />
                )}
              </Row>
            }
          />
        )}
        emptyState={<EmptyState icon={TreePalm} title="No time off ahead" />}
      />
      <ScreenFooter>
        <LinkButton label="Ask for time off" icon={Plus} variant="primary" href="/time-off/new" />
      </ScreenFooter>
    </Screen>
  );
}

export function RequestTimeOffScreen() {
  const form = useShapeForm({
    shape: timeOffEndpoints.requestTimeOff.input,
    defaultValues: { fromDate: '', untilDate: '', note: '' },
    onSubmit: useSaveAndClose(timeOffEndpoints.requestTimeOff, 'Request sent to your manager'),
  });
  return (
    <Screen title="Ask for time off">
      <FormBody form={form} submitLabel="Send request">
        <DateRangeFields form={form} />
        <TextField
          form={form}
          name="note"
          label="Note (optional)"
          hint="Your shifts stay yours until your manager changes them."
        />
      </FormBody>
    </Screen>
  );
}
