import { Badge } from '@/ui/badge';
import { LinkRow } from '@/ui/navigation/link-row';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';

import { itemStateBadges } from '../board/item-state';
import { useSiteZone } from '../company/use-company';
import { DateBlock } from '../shifts/date-block';
import { TimeRange } from '../shifts/time-range';

export function VacancyRow({ vacancy }: { vacancy: Vacancy }) {
  const siteZone = useSiteZone(vacancy.site);
  return (
    <LinkRow
      href={`/manage/vacancy/${vacancy.id}`}
      leading={<DateBlock date={getStartDate(vacancy, siteZone.zone)} />}
      title={<TimeRange shift={vacancy} {...siteZone} />}
      subtitle={vacancy.site.name}
      trailing={<Badge {...itemStateBadges.vacant} />}
    />
  );
}
