import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import UserSearch from 'lucide-react-native/icons/user-search';

import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { CallButton } from '@/ui/call-button';
import { RowGroup } from '@/ui/card';
import { Row } from '@/ui/layout';
import { RowWithActions } from '@/ui/list-row';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { type ManagedShift, shiftEndpoints } from '@scheduling/domain/api/shifts';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';
import { hasEnded } from '@scheduling/domain/shifts/period';

import { AbsenceNotice } from '../../absences/absence-notice';
import { useSiteZone } from '../../company/use-company';
import { HistorySection } from '../../history/history-screen';
import { EntryObjections } from '../../roster/entry-objections';
import { EntryTools } from '../../roster/entry-tools';
import { ShiftStateBadge } from '../shift-state-badge';
import { ShiftSummary } from '../shift-summary';

export function ManagedShiftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(shiftEndpoints.getManagedShift, { id });
  return (
    <Screen title="Shift">
      <QueryBody query={query}>{(shift) => <ManagedShiftDetails shift={shift} />}</QueryBody>
    </Screen>
  );
}

function ManagedShiftDetails({ shift }: { shift: ManagedShift }) {
  const { id, version, user, site } = shift;
  const siteZone = useSiteZone(site);
  const { now } = useDeviceTime();

  return (
    <>
      <ShiftSummary shift={shift} {...siteZone} badge={<ShiftStateBadge state={shift.state} />} />
      {shift.state !== 'cancelled' && <EntryObjections id={id} />}
      <AbsenceNotice shiftId={id} />
      <RowGroup>
        <RowWithActions actions={<CallButton name={user.fullName} phone={user.phone} />}>
          <LinkRow
            icon={UserRound}
            title={user.fullName}
            subtitle={user.active ? user.phone : 'Disabled'}
            href={`/manage/employee/${user.id}`}
          />
        </RowWithActions>
        <LinkRow
          icon={MapPin}
          title={site.name}
          subtitle={site.address}
          href={`/manage/site/${site.id}`}
        />
      </RowGroup>
      {shift.state !== 'cancelled' && (
        <Row wrap>
          <LinkButton label="Edit shift" icon={Pencil} fill href={`/manage/shift/${id}/edit`} />
          <ActionButton
            label="Cancel shift"
            variant="danger"
            fill
            endpoint={shiftEndpoints.cancelShift}
            input={{ id, version }}
            confirmation={{
              title: 'Cancel this shift?',
              message: `${user.fullName} will be told that ${describeDatedShift(shift, site.name, siteZone.zone)} is cancelled. This cannot be undone.`,
            }}
            successMessage="Shift cancelled"
          />
        </Row>
      )}
      {shift.state !== 'cancelled' && (
        <EntryTools entry={shift}>
          {!hasEnded(shift, now) && (
            <LinkRow title="Find a replacement" icon={UserSearch} href={`/manage/cover/${id}`} />
          )}
        </EntryTools>
      )}
      <HistorySection recordId={id} zone={siteZone.zone} />
    </>
  );
}
