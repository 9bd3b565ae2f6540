import CheckCheck from 'lucide-react-native/icons/check-check';

import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { showErrorToast } from '@/ui/action-button';
import { OnlineButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { RowWithActions } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/overlay/toast';
import { QueryList } from '@/ui/screen/query-list';
import { Screen, ScreenFooter } from '@/ui/screen/screen';
import { type Shift, shiftEndpoints } from '@scheduling/domain/api/shifts';
import { describeSkippedShifts, findSkipReason } from '@scheduling/domain/shifts/confirmation';
import { formatCount } from '@scheduling/domain/text/format-count';

import { ConfirmShiftButton } from './confirm-shift-button';
import { useOpenShifts } from './shift-queries';
import { ShiftRow } from './shift-row';

export function OpenShiftsScreen() {
  const { query, openShifts } = useOpenShifts();
  return (
    <Screen title="Open shifts" subtitle="Waiting for you to confirm">
      <QueryList
        query={query}
        items={openShifts}
        renderItem={(shift) => (
          <RowWithActions actions={<ConfirmShiftButton shift={shift} variant="secondary" />}>
            <ShiftRow shift={shift} showsState={false} />
          </RowWithActions>
        )}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="Nothing to confirm"
            message="New and changed shifts appear here."
          />
        }
      />
      {openShifts && openShifts.length > 0 && <ConfirmAllFooter shifts={openShifts} />}
    </Screen>
  );
}

function ConfirmAllFooter({ shifts }: { shifts: Shift[] }) {
  const { now } = useDeviceTime();
  const eligibleCount = shifts.filter((shift) => !findSkipReason(shift, now)).length;
  const confirmAll = useApiMutation(shiftEndpoints.confirmShifts, {
    onSuccess({ confirmed, skipped }) {
      const cancelledShifts = skipped.filter(({ reason }) => reason === 'cancelled');
      showToast(
        `${formatCount(confirmed.length, 'shift')} confirmed. ${describeSkippedShifts(cancelledShifts)}`,
      );
    },
    onError: showErrorToast,
    updateCache: (queryClient) =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey: [path] }) => String(path).startsWith('/shifts'),
      }),
  });
  const stillListed =
    confirmAll.data?.skipped.filter(({ id }) => shifts.some((shift) => shift.id === id)) ?? [];

  // Started shifts are sent too: the server's clock decides, and its response explains them.
  const input = {
    ids: shifts.map(({ id }) => id),
    versions: Object.fromEntries(shifts.map(({ id, version }) => [id, version])),
  };

  return (
    <ScreenFooter>
      {stillListed.length > 0 && (
        <Notice tone="caution" message={describeSkippedShifts(stillListed)} />
      )}
      <OnlineButton
        label={`Confirm all (${eligibleCount})`}
        variant="primary"
        icon={CheckCheck}
        isPending={confirmAll.isPending}
        onPress={() => confirmAll.mutate(input)}
      />
    </ScreenFooter>
  );
}
