import SearchX from 'lucide-react-native/icons/search-x';
import { type PropsWithChildren, useState } from 'react';

import { EmptyState } from '../empty-state';
import { ListRow } from '../list-row';
import { QueryList } from '../screen/query-list';
import type { QueryState } from '../screen/query-status';

import { SearchInput } from './search-input';
import type { OptionListProps } from './select-field';

interface SearchOptionsProps extends OptionListProps<string>, PropsWithChildren {
  query: QueryState;
  options: { id: string; name: string }[] | undefined;
  searchLabel: string;
}

/** The option list of a `SelectField`, for a fixed list that is searched on the device. */
export function SearchOptions({
  query,
  options,
  searchLabel,
  onSelect,
  children,
}: SearchOptionsProps) {
  const [search, setSearch] = useState('');
  return (
    <QueryList
      query={query}
      items={options?.filter(({ id, name }) =>
        `${id} ${name}`.toLowerCase().includes(search.toLowerCase()),
      )}
      header={
        <>
          <SearchInput label={searchLabel} onSearch={setSearch} autoFocus />
          {children}
        </>
      }
      renderItem={({ id, name }) => <ListRow title={name} onPress={() => onSelect(id)} />}
      emptyState={<EmptyState icon={SearchX} title="No match" />}
    />
  );
}
