import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { usePagedQuery } from '@/data/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { vacancyEndpoints } from '@scheduling/domain/api/vacancies';
import { getDayRange } from '@scheduling/domain/time/calendar';

import { useCompanyToday, useCompanyZone } from '../company/use-company';

import { VacancyRow } from './vacancy-row';

export function VacanciesScreen() {
  const today = getDayRange(useCompanyToday(), useCompanyZone());
  const {
    from = today.from,
    to = today.to,
    siteId,
  } = useLocalSearchParams<{ from?: string; to?: string; siteId?: string }>();
  const query = usePagedQuery(vacancyEndpoints.listVacancies, { from, to, siteId });
  return (
    <Screen title="Vacancies">
      <QueryList
        query={query}
        items={query.data}
        renderItem={(vacancy) => <VacancyRow vacancy={vacancy} />}
        emptyState={<EmptyState icon={ShieldCheck} title="No vacancies" />}
      />
    </Screen>
  );
}
