import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { usePagedQuery } from '@/data/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import type { OptionListProps } from '@/ui/form/select-field';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { userEndpoints, type User } from '@scheduling/domain/api/users';

export type EmployeeOption = Pick<User, 'id' | 'fullName'>;

export function EmployeeOptions({ onSelect }: OptionListProps<EmployeeOption>) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(userEndpoints.listUsers, {
    search,
    role: 'employee',
    active: true,
  });
  return (
    <QueryList
      query={query}
      items={query.data}
      header={<SearchInput label="Search employees" onSearch={setSearch} autoFocus />}
      renderItem={(user) => (
        <ListRow
          title={user.fullName}
          subtitle={user.guardId || user.email}
          onPress={() => onSelect(user)}
        />
      )}
      emptyState={
        <EmptyState
          icon={Users}
          title={search ? 'Nobody matches' : 'No employees yet'}
          message="Add people under Employees."
        />
      }
    />
  );
}
