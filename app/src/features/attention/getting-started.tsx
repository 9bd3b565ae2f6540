import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { usePagedQuery } from '@/data/use-paged-query';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { LinkRow } from '@/ui/navigation/link-row';
import { openTab } from '@/ui/navigation/navigate';
import { siteEndpoints } from '@scheduling/domain/api/sites';
import { userEndpoints } from '@scheduling/domain/api/users';

/** Shown until the company has both an employee and a site. */
export function GettingStarted() {
  const lacksEmployees =
    usePagedQuery(userEndpoints.listUsers, { role: 'employee', limit: 1 }).data?.length === 0;
  const lacksSites = usePagedQuery(siteEndpoints.listSites, { limit: 1 }).data?.length === 0;
  if (!lacksEmployees && !lacksSites) return null;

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
      </RowGroup>
    </Section>
  );
}
