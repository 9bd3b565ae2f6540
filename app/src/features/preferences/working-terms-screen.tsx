import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/data/use-api-query';
import { Section } from '@/ui/card';
import { FieldRow } from '@/ui/form/field-row';
import { FormBody } from '@/ui/form/form-body';
import { NumberField } from '@/ui/form/number-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { PagedSection } from '@/ui/paged-section';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { Text } from '@/ui/text';
import { preferenceEndpoints } from '@scheduling/domain/api/preferences';
import type { WorkingTerms } from '@scheduling/domain/auto-fill/problem';

import { useUserName } from '../users/use-user-name';

import { WishRow } from './wish-row';

const fieldsBySection = {
  'In a calendar month': [
    { name: 'minHours', label: 'Least hours', hasDecimals: true },
    { name: 'maxHours', label: 'Most hours', hasDecimals: true },
    { name: 'maxWeekends', label: 'Most weekends' },
    { name: 'maxNightShifts', label: 'Most night shifts' },
    { name: 'maxLateShifts', label: 'Most late shifts' },
    { name: 'maxDayShifts', label: 'Most day shifts' },
  ],
  'In a row': [
    { name: 'minWorkingRun', label: 'Least working days' },
    { name: 'maxWorkingRun', label: 'Most working days' },
    { name: 'minDaysOffRun', label: 'Least days off' },
  ],
} as const;

export function WorkingTermsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(preferenceEndpoints.getWorkingTerms, { id });
  const userName = useUserName(id);
  return (
    <Screen title="Working terms" subtitle={userName}>
      <WhenLoaded query={query}>{(terms) => <TermsForm id={id} terms={terms} />}</WhenLoaded>
    </Screen>
  );
}

function TermsForm({ id, terms }: { id: string; terms: WorkingTerms }) {
  const wishes = useApiQuery(preferenceEndpoints.listPersonWishes, { id });
  const setTerms = useSaveAndClose(preferenceEndpoints.setWorkingTerms, 'Working terms saved');
  const form = useShapeForm({
    shape: preferenceEndpoints.setWorkingTerms.input,
    defaultValues: terms,
    onSubmit: (input) => setTerms({ id, ...input }),
  });
  return (
    <FormBody form={form} submitLabel="Save">
      <Text color="muted">Auto-fill plans by these. All are optional.</Text>
      {Object.entries(fieldsBySection).map(([title, fields]) => (
        <Section key={title} title={title}>
          <FieldRow minFieldWidth={160}>
            {fields.map((field) => (
              <NumberField key={field.name} form={form} placeholder="No limit" {...field} />
            ))}
          </FieldRow>
        </Section>
      ))}
      <PagedSection
        title="Their wishes"
        query={wishes}
        emptyText="None entered."
        renderItem={(wish) => <WishRow wish={wish} />}
      />
    </FormBody>
  );
}
