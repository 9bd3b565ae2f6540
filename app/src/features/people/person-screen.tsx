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
import { peopleEndpoints } from '@scheduling/domain/api/people';
import { isErased } from '@scheduling/domain/privacy/erasure';

import { PersonDocuments } from '../documents/manager/person-documents';
import { HistorySection } from '../history/history-screen';
import { PersonalFacts } from '../profile/personal-fields';
import { PersonQualifications } from '../qualifications/person-qualifications';
import { PersonShiftsSection } from '../shifts/manager/person-shifts';
import { PersonTimeOff } from '../time-off/time-off-sections';

import { AccountActions } from './account-actions';
import { DutyStatusSince, PersonStatus } from './person-status';

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(peopleEndpoints.getUser, { id });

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
                  <PersonStatus user={user} />
                  <DutyStatusSince user={user} />
                </Row>
                <CallButton name={user.fullName} phone={user.phone} />
              </Row>
              <Fact label="Guard ID" value={user.guardId} />
              <Fact label="Email" value={user.email} />
            </Card>
            <PersonShiftsSection userId={id} />
            <PersonQualifications userId={id} />
            {user.role === 'employee' && <PersonTimeOff userId={id} />}
            {user.role === 'employee' && (
              <RowGroup>
                <LinkRow
                  title="Working terms and wishes"
                  icon={SlidersHorizontal}
                  href={`/manage/employee/${id}/terms`}
                />
              </RowGroup>
            )}
            <PersonDocuments userId={id} />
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
