import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { useApiQuery } from '@/data/use-api-query';
import { CallButton } from '@/ui/call-button';
import { Card, RowGroup, Section } from '@/ui/card';
import { Fact } from '@/ui/fact';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { Screen } from '@/ui/screen/screen';
import { QueryBody, ScrollBody } from '@/ui/screen/scroll-body';
import { userEndpoints } from '@scheduling/domain/api/users';
import { isErased } from '@scheduling/domain/privacy/erasure';

import { UserDocuments } from '../documents/manager/user-documents';
import { HistorySection } from '../history/history-screen';
import { PersonalFacts } from '../profile/personal-fields';
import { UserQualifications } from '../qualifications/user-qualifications';
import { UserShiftsSection } from '../shifts/manager/user-shifts';
import { UserTimeOff } from '../time-off/time-off-sections';

import { AccountActions } from './account-actions';
import { DutyStatusSince, UserStatus } from './user-status';

export function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(userEndpoints.getUser, { id });

  if (query.data && isErased(query.data)) {
    return (
      <Screen title={query.data.fullName}>
        <ScrollBody>
          <HistorySection recordId={id} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={query.data?.fullName ?? 'Employee'}
      actions={
        <LinkButton
          label="Edit"
          icon={Pencil}
          variant="masthead"
          href={`/manage/employee/${id}/edit`}
        />
      }
    >
      <QueryBody query={query}>
        {(user) => (
          <>
            <Card>
              <Row justify="space-between">
                <Row fill wrap>
                  <UserStatus user={user} />
                  <DutyStatusSince user={user} />
                </Row>
                <CallButton name={user.fullName} phone={user.phone} />
              </Row>
              <Fact label="Guard ID" value={user.guardId} />
              <Fact label="Email" value={user.email} />
            </Card>
            <UserShiftsSection userId={id} />
            <UserQualifications userId={id} />
            {user.role === 'employee' && <UserTimeOff userId={id} />}
            {user.role === 'employee' && (
              <RowGroup>
                <LinkRow
                  title="Working terms and wishes"
                  icon={SlidersHorizontal}
                  href={`/manage/employee/${id}/terms`}
                />
              </RowGroup>
            )}
            <UserDocuments userId={id} />
            <Section title="Personal details">
              <Card>
                <PersonalFacts details={user} />
              </Card>
            </Section>
            <HistorySection recordId={id} />
            <AccountActions user={user} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
