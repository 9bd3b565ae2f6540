import Plus from 'lucide-react-native/icons/plus';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { EmptyState } from '@/ui/empty-state';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormBody } from '@/ui/form/form-body';
import { RecurrenceFields } from '@/ui/form/recurrence-fields';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { LinkButton } from '@/ui/navigation/link-button';
import { QueryList } from '@/ui/screen/query-list';
import { Screen, ScreenFooter } from '@/ui/screen/screen';
import { preferenceEndpoints } from '@scheduling/domain/api/preferences';
import { ALL_WEEKDAYS } from '@scheduling/domain/time/day-number';

import { WishRow } from './wish-row';

const directionOptions = [
  { value: false, label: 'Rather not work' },
  { value: true, label: 'Like to work' },
];

const kindOptions = [
  { value: null, label: 'Any shift' },
  { value: 'day', label: 'Days' },
  { value: 'late', label: 'Lates' },
  { value: 'night', label: 'Nights' },
] as const;

export function WishesScreen() {
  const query = useApiQuery(preferenceEndpoints.listWishes, {});
  return (
    <Screen title="Wishes" subtitle="Met where the roster allows">
      <QueryList
        query={query}
        items={query.data}
        renderItem={(wish) => (
          <WishRow
            wish={wish}
            trailing={
              <ActionButton
                label="Remove"
                endpoint={preferenceEndpoints.deleteWish}
                input={{ id: wish.id }}
                successMessage="Wish removed"
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={ThumbsUp}
            title="No wishes"
            message="Say which days and shifts suit you. For a day that you must have free, ask for time off."
          />
        }
      />
      <ScreenFooter>
        <LinkButton label="Add a wish" icon={Plus} variant="primary" href="/wishes/new" />
      </ScreenFooter>
    </Screen>
  );
}

export function NewWishScreen() {
  const form = useShapeForm({
    shape: preferenceEndpoints.addWish.input,
    defaultValues: {
      wantsToWork: false,
      kind: null,
      weekdays: ALL_WEEKDAYS,
      fromDate: useDeviceTime().today,
      untilDate: null,
    },
    onSubmit: useSaveAndClose(preferenceEndpoints.addWish, 'Wish saved'),
  });
  return (
    <Screen title="Add a wish">
      <FormBody form={form} submitLabel="Save wish">
        <ChoiceField form={form} name="wantsToWork" label="I would" options={directionOptions} />
        <ChoiceField form={form} name="kind" label="Shifts" options={kindOptions} />
        <RecurrenceFields form={form} />
      </FormBody>
    </Screen>
  );
}
