import type { PropsWithChildren } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { SearchOptions } from '@/ui/form/search-options';
import type { OptionListProps } from '@/ui/form/select-field';
import { systemEndpoints } from '@scheduling/domain/api/system';

export function TimeZoneOptions(props: PropsWithChildren<OptionListProps<string>>) {
  const query = useApiQuery(systemEndpoints.listTimeZones, {});
  const options = query.data?.map((id) => ({ id, name: id.replace(/_/g, ' ') }));
  return (
    <SearchOptions
      {...props}
      query={query}
      options={options}
      searchLabel="Search for the nearest large city"
    />
  );
}
