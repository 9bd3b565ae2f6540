import UserX from 'lucide-react-native/icons/user-x';

import { useApiQuery } from '@/data/use-api-query';
import { Badge } from '@/ui/badge';
import { LinkRow } from '@/ui/navigation/link-row';
import { PagedSection } from '@/ui/paged-section';
import { absenceEndpoints } from '@scheduling/domain/api/absences';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';

import { useCompanyZone } from '../company/use-company';

export function AbsencesSection() {
  const companyZone = useCompanyZone();
  const query = useApiQuery(absenceEndpoints.listAbsences, {});
  return (
    <PagedSection
      title="Needs a replacement"
      query={query}
      renderItem={({ shiftId, userName, site, ...period }) => (
        <LinkRow
          href={`/manage/cover/${shiftId}`}
          title={userName}
          subtitle={describeDatedShift(period, site.name, site.timeZone ?? companyZone)}
          trailing={<Badge tone="critical" icon={UserX} label="Can't work" />}
        />
      )}
    />
  );
}
