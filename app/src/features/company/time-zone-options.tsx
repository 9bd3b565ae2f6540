import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import type { OptionListProps } from '@/ui/form/select-field';
import { ListRow } from '@/ui/list-row';
import { QueryList } from '@/ui/screen/query-list';
import { systemEndpoints } from '@scheduling/domain/api/system';

export function TimeZoneOptions({
  onSelect,
  children,
}: OptionListProps<string> & { children?: ReactNode }) {
  const [search, setSearch] = useState('');
  const query = useApiQuery(systemEndpoints.listTimeZones, {});
  const zones = query.data
    ?.map((id) => ({ id, name: id.replace(/_/g, ' ') }))
    .filter(({ id, name }) => `${id} ${name}`.toLowerCase().includes(search.toLowerCase()));

  return (
    <QueryList
      query={query}
      items={zones}
      header={
        <>
          <SearchInput label="Search cities" onSearch={setSearch} autoFocus />
          {children}
        </>
      }
      renderItem={({ id, name }) => <ListRow title={name} onPress={() => onSelect(id)} />}
      emptyState={
        <EmptyState icon={Globe} title="No match" message="Try the nearest large city." />
      }
    />
  );
}
