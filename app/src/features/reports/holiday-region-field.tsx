import type { FieldValues } from 'react-hook-form';

import { useApiQuery } from '@/data/use-api-query';
import { Button } from '@/ui/button';
import type { FieldProps } from '@/ui/form/field';
import { SearchOptions } from '@/ui/form/search-options';
import { type OptionListProps, SelectField } from '@/ui/form/select-field';
import { reportEndpoints } from '@scheduling/domain/api/reports';

const useRegions = () =>
  useApiQuery(
    reportEndpoints.listHolidayRegions,
    {},
    { staleTime: 'static', refetchInterval: false },
  );

export function HolidayRegionField<Values extends FieldValues>(
  props: FieldProps<Values, string | null>,
) {
  const { data: regions } = useRegions();
  return (
    <SelectField
      {...props}
      OptionList={RegionOptions}
      getText={(id) => regions?.find((region) => region.id === id)?.name ?? id ?? 'None'}
    />
  );
}

function RegionOptions({ onSelect }: OptionListProps<string | null>) {
  const query = useRegions();
  return (
    <SearchOptions
      query={query}
      options={query.data}
      searchLabel="Search countries and states"
      onSelect={onSelect}
    >
      <Button label="None" onPress={() => onSelect(null)} />
    </SearchOptions>
  );
}
