import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { usePagedQuery } from '@/data/use-paged-query';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { userEndpoints } from '@scheduling/domain/api/users';

import { DutyStatusSince, UserStatus } from './user-status';

const filters = [
  { label: 'All', value: {} },
  { label: 'Ready for Duty', value: { active: true, dutyStatus: 'ready' } },
  { label: 'Disabled', value: { active: false } },
] as const;

export function UsersScreen() {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof filters)[number]['value']>(filters[0].value);
  const query = usePagedQuery(userEndpoints.listUsers, { search, ...filter });

  return (
    <Screen
      title="Employees"
      actions={
        <LinkButton
          label="New employee"
          icon={Plus}
          variant="masthead"
          href="/manage/employee/new"
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        header={
          <>
            <SearchInput label="Search name, email or guard ID" onSearch={setSearch} />
            <Choice label="Filter" options={filters} value={filter} onChange={setFilter} />
          </>
        }
        renderItem={(user) => (
          <LinkRow
            href={`/manage/employee/${user.id}`}
            title={
              <Text variant="strong">
                {user.fullName}{' '}
                <Text variant="small" color="muted">
                  {user.guardId}
                </Text>
              </Text>
            }
            trailing={<UserStatus user={user} />}
          >
            <DutyStatusSince user={user} />
          </LinkRow>
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title="Nobody matches"
            message="Change the search or the filter."
          />
        }
      />
    </Screen>
  );
}
