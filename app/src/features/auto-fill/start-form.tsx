import { useApiMutation } from '@/data/use-api-mutation';
import { DateRangeFields } from '@/ui/form/date-range-fields';
import { FormBody } from '@/ui/form/form-body';
import { MultiSelectField } from '@/ui/form/multi-select-field';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Text } from '@/ui/text';
import { autoFillEndpoints } from '@scheduling/domain/api/auto-fill';
import { limits } from '@scheduling/domain/api/limits';
import { dateRangeFields, withDateRange } from '@scheduling/domain/api/ranges';
import { anyObject, list, object } from '@scheduling/domain/api/shape';

import { useBoardView } from '../board/board-view';
import { type SiteOption, SiteOptions } from '../sites/site-options';

const startForm = withDateRange(
  object({ ...dateRangeFields, sites: list(anyObject<SiteOption>()) }),
  limits.boardDays,
);

export function StartForm() {
  const { scope, site } = useBoardView();
  const start = useApiMutation(autoFillEndpoints.startAutoFill);
  const form = useShapeForm({
    shape: startForm,
    defaultValues: {
      fromDate: scope.fromDate,
      untilDate: scope.untilDate,
      sites: site ? [site] : [],
    },
    onSubmit: ({ sites, ...dates }) =>
      start.mutateAsync({
        ...dates,
        siteIds: sites.length > 0 ? sites.map(({ id }) => id) : undefined,
      }),
  });

  return (
    <FormBody form={form} submitLabel="Start auto-fill">
      <DateRangeFields form={form} />
      <MultiSelectField
        form={form}
        name="sites"
        label="Sites"
        hint="With none chosen, every site is filled."
        OptionList={SiteOptions}
        getText={({ name }) => name}
      />
      <Text variant="small" color="muted">
        It keeps every rule and limit, and leaves what is already planned alone. You see the result
        before anything changes.
      </Text>
    </FormBody>
  );
}
