import { useLocalSearchParams } from 'expo-router';

import { useApiMutation } from '@/data/use-api-mutation';
import { DateField } from '@/ui/form/date-time-fields';
import { FieldRow } from '@/ui/form/field-row';
import { FormBody } from '@/ui/form/form-body';
import { NumberField } from '@/ui/form/number-field';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { useValidValues } from '@/ui/form/use-valid-values';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { rosterEndpoints } from '@scheduling/domain/api/roster';
import { addDays } from '@scheduling/domain/time/calendar';
import { getWeekDates } from '@scheduling/domain/time/day-number';
import { formatDateRange } from '@scheduling/domain/time/format';

import { useBoardView } from '../board/board-view';

import { DraftingPreview, showNewDrafts } from './drafting-preview';

const { copyWeeks, repeatWeekly } = rosterEndpoints;

export function RepeatWeeklyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const repeat = useApiMutation(repeatWeekly, { onSuccess: showNewDrafts });
  const form = useShapeForm({
    shape: repeatWeekly.input,
    defaultValues: { repeatCount: 4 },
    onSubmit: (input) => repeat.mutateAsync({ id, ...input }),
  });
  const input = useValidValues(form, repeatWeekly.input);

  return (
    <Screen title="Repeat weekly">
      <FormBody form={form} submitLabel="Create drafts">
        <NumberField form={form} name="repeatCount" label="Number of further weeks" />
        {input && <DraftingPreview endpoint={repeatWeekly} input={{ id, ...input }} />}
      </FormBody>
    </Screen>
  );
}

export function CopyWeeksScreen() {
  const { date, site } = useBoardView();
  const copy = useApiMutation(copyWeeks, { onSuccess: showNewDrafts });
  const form = useShapeForm({
    shape: copyWeeks.input,
    defaultValues: {
      fromDate: getWeekDates(date).fromDate,
      weekCount: 1,
      repeatCount: 1,
      siteId: site?.id,
    },
    onSubmit: (input) => copy.mutateAsync(input),
  });
  const input = useValidValues(form, copyWeeks.input);

  function describeTarget({ fromDate, weekCount, repeatCount }: NonNullable<typeof input>) {
    const dayCount = 7 * weekCount;
    return formatDateRange({
      fromDate: addDays(fromDate, dayCount),
      untilDate: addDays(fromDate, dayCount * (repeatCount + 1) - 1),
    });
  }

  return (
    <Screen title="Copy weeks" subtitle={site?.name ?? 'All sites'}>
      <FormBody form={form} submitLabel="Create drafts">
        <DateField form={form} name="fromDate" label="First day to copy" />
        <FieldRow>
          <NumberField form={form} name="weekCount" label="Weeks to copy" />
          <NumberField form={form} name="repeatCount" label="How many times" />
        </FieldRow>
        {input && (
          <Text variant="small" color="muted">
            The copies fill {describeTarget(input)}.
          </Text>
        )}
        {input && <DraftingPreview endpoint={copyWeeks} input={input} />}
      </FormBody>
    </Screen>
  );
}
