import MapPin from 'lucide-react-native/icons/map-pin';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { usePagedQuery } from '@/data/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import { QueryList } from '@/ui/screen/query-list';
import { type Site, siteEndpoints } from '@scheduling/domain/api/sites';

/** The company's sites with a search. `children` stand under the search input. */
export function SiteList({
  renderSite,
  children,
}: PropsWithChildren<{ renderSite: (site: Site) => ReactNode }>) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(siteEndpoints.listSites, { search });
  return (
    <QueryList
      query={query}
      items={query.data}
      header={
        <>
          <SearchInput label="Search sites" onSearch={setSearch} />
          {children}
        </>
      }
      renderItem={renderSite}
      emptyState={
        <EmptyState
          icon={MapPin}
          title={search ? 'No site matches' : 'No sites yet'}
          message="Add one with New site."
        />
      }
    />
  );
}
