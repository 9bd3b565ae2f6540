import { useLocalSearchParams } from 'expo-router';

import { useDeviceTime } from '@/data/device-time';
import { getCurrentData } from '@/ui/screen/query-status';
import { Screen, ScreenFooter } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { isOpenShift } from '@scheduling/domain/shifts/confirmation';

import { AbsenceNotice } from '../../absences/absence-notice';
import { ShiftCoverActions } from '../../absences/shift-cover-actions';
import { SiteCard } from '../../sites/site-card';
import { ShiftStateBadge } from '../shift-state-badge';
import { ShiftSummary } from '../shift-summary';

import { ConfirmShiftButton } from './confirm-shift-button';
import { useOwnShift } from './shift-queries';

export function ShiftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { now, zone } = useDeviceTime();
  const query = useOwnShift(id);
  const loadedShift = getCurrentData(query);

  return (
    <Screen title="Shift detail">
      <QueryBody query={query}>
        {(shift) => (
          <>
            <ShiftSummary
              shift={shift}
              zone={zone}
              badge={<ShiftStateBadge state={shift.state} />}
            />
            <AbsenceNotice shiftId={id} />
            <SiteCard site={shift.site} />
            <ShiftCoverActions shift={shift} />
          </>
        )}
      </QueryBody>
      {loadedShift && isOpenShift(loadedShift, now) && (
        <ScreenFooter>
          <ConfirmShiftButton shift={loadedShift} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
