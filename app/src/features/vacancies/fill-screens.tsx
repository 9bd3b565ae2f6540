import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/data/use-api-query';
import { usePagedQuery } from '@/data/use-paged-query';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { shiftEndpoints } from '@scheduling/domain/api/shifts';
import { vacancyEndpoints } from '@scheduling/domain/api/vacancies';

import { CandidateList } from './candidate-list';

export function VacancyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(vacancyEndpoints.getVacancy, { id });
  const candidates = usePagedQuery(vacancyEndpoints.listVacancyCandidates, { id });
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
  const query = useApiQuery(shiftEndpoints.getManagedShift, { id });
  const candidates = usePagedQuery(vacancyEndpoints.listShiftCandidates, { id });
  return (
    <Screen title="Find a replacement" subtitle={query.data?.site.name}>
      <WhenLoaded query={query}>
        {(shift) => <CandidateList post={shift} candidates={candidates} />}
      </WhenLoaded>
    </Screen>
  );
}
