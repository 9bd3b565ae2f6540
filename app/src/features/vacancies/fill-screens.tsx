import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { EmptyState } from '@/ui/empty-state';
import { LinkButton } from '@/ui/navigation/link-button';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { shiftEndpoints } from '@scheduling/domain/api/shifts';
import { vacancyEndpoints } from '@scheduling/domain/api/vacancies';
import { hasEnded } from '@scheduling/domain/shifts/period';

import { CandidateList } from './candidate-list';
import { useCandidates } from './use-candidates';

export function VacancyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(vacancyEndpoints.getVacancy, { id });
  const candidates = useCandidates(vacancyEndpoints.listVacancyCandidates, id);
  return (
    <Screen title="Fill a vacancy" subtitle={query.data?.site.name}>
      <WhenLoaded query={query}>
        {(vacancy) => <CandidateList post={vacancy} candidates={candidates} />}
      </WhenLoaded>
    </Screen>
  );
}

export function ReplacementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { now } = useDeviceTime();
  const query = useApiQuery(shiftEndpoints.getManagedShift, { id });
  const candidates = useCandidates(vacancyEndpoints.listShiftCandidates, id);
  return (
    <Screen title="Find a replacement" subtitle={query.data?.site.name}>
      <WhenLoaded query={query}>
        {(shift) =>
          // An old message can lead here.
          shift.state === 'cancelled' || hasEnded(shift, now) ? (
            <EmptyState
              icon={CalendarX}
              title={
                shift.state === 'cancelled' ? 'This shift was cancelled' : 'This shift is over'
              }
              message="If its post is still vacant, Home or the plan shows it."
            >
              <LinkButton label="Open the shift" href={`/manage/shift/${id}`} />
            </EmptyState>
          ) : (
            <CandidateList post={shift} candidates={candidates} />
          )
        }
      </WhenLoaded>
    </Screen>
  );
}
