import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { LinkRow } from '@/ui/navigation/link-row';
import { openTab } from '@/ui/navigation/navigate';
import { shiftEndpoints } from '@scheduling/domain/api/shifts';
import { siteEndpoints } from '@scheduling/domain/api/sites';
import { userEndpoints } from '@scheduling/domain/api/users';

const ANY_SHIFT = { from: '2000-01-01T00:00:00Z', limit: 1 };

/** Shown until the company has an employee, a site and a published shift. */
export function GettingStarted() {
  const lacksEmployees =
    usePagedQuery(userEndpoints.listUsers, { role: 'employee', limit: 1 }).data?.length === 0;
  const lacksSites = usePagedQuery(siteEndpoints.listSites, { limit: 1 }).data?.length === 0;
  const lacksShifts = usePagedQuery(shiftEndpoints.listManagedShifts, ANY_SHIFT).data?.length === 0;
  if (!lacksEmployees && !lacksSites && !lacksShifts) return null;

  return (
    <Section title="Get started">
      <RowGroup>
        <ListRow
          title="Import from Excel"
          subtitle="People, sites and shifts"
          icon={FileUp}
          onPress={() => openTab('/manage/import')}
        />
        {lacksEmployees && (
          <LinkRow title="Add your first employee" icon={UserPlus} href="/manage/employee/new" />
        )}
        {lacksSites && (
          <LinkRow title="Add your first site" icon={MapPin} href="/manage/site/new" />
        )}
        {!lacksSites && (
          <ListRow
            title="Set each site's cover"
            subtitle="How many guards it needs, and when"
            icon={MapPin}
            onPress={() => openTab('/manage/sites')}
          />
        )}
        {!lacksSites && !lacksEmployees && (
          <ListRow
            title="Plan and publish your first shifts"
            subtitle="With a rotation, auto-fill or by hand"
            icon={CalendarRange}
            onPress={() => openTab('/manage/plan')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
