import { useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { TimeField } from '@/ui/form/date-time-fields';
import { FieldRow } from '@/ui/form/field-row';
import { FormBody } from '@/ui/form/form-body';
import { NumberField } from '@/ui/form/number-field';
import { RecurrenceFields } from '@/ui/form/recurrence-fields';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { goBack } from '@/ui/navigation/navigate';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { coverEndpoints, type CoverNeed } from '@scheduling/domain/api/cover';
import type { Infer } from '@scheduling/domain/api/shape';
import { siteEndpoints } from '@scheduling/domain/api/sites';
import { ALL_WEEKDAYS } from '@scheduling/domain/time/day-number';

import { useCompanyToday } from '../company/use-company';

type NeedInput = Infer<typeof coverEndpoints.addCoverNeed.input>;

export function NewNeedScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: site } = useApiQuery(siteEndpoints.getSite, { id });
  const addNeed = useSaveAndClose(coverEndpoints.addCoverNeed, 'Cover added');
  const defaultValues = {
    headcount: 1,
    startTime: '',
    endTime: '',
    weekdays: ALL_WEEKDAYS,
    fromDate: useCompanyToday(),
    untilDate: null,
  };
  return (
    <Screen title="Add cover" subtitle={site?.name}>
      <NeedForm defaultValues={defaultValues} onSubmit={(input) => addNeed({ id, ...input })} />
    </Screen>
  );
}

export function NeedScreen() {
  const { id, needId } = useLocalSearchParams<{ id: string; needId: string }>();
  const { data: site } = useApiQuery(siteEndpoints.getSite, { id });
  const query = useApiQuery(coverEndpoints.listCoverNeeds, { id });
  const need = query.data?.find((candidate) => candidate.id === needId);
  return (
    <Screen title="Edit cover" subtitle={site?.name}>
      <WhenLoaded query={query}>{() => need && <EditNeedForm need={need} />}</WhenLoaded>
    </Screen>
  );
}

function EditNeedForm({ need }: { need: CoverNeed }) {
  const { id, headcount, startTime, endTime, weekdays, fromDate, untilDate } = need;
  const replaceNeed = useSaveAndClose(coverEndpoints.replaceCoverNeed, 'Cover saved');
  return (
    <NeedForm
      defaultValues={{ headcount, startTime, endTime, weekdays, fromDate, untilDate }}
      onSubmit={(input) => replaceNeed({ id, ...input })}
    >
      <ActionButton
        label="Delete cover"
        variant="danger"
        endpoint={coverEndpoints.deleteCoverNeed}
        input={{ id }}
        confirmation={{
          title: 'Delete this cover?',
          message: 'Its vacancies disappear. Shifts that are already planned stay.',
        }}
        onSuccess={goBack}
      />
    </NeedForm>
  );
}

function NeedForm({
  children,
  ...options
}: PropsWithChildren<{
  defaultValues: NeedInput;
  onSubmit: (input: NeedInput) => Promise<unknown>;
}>) {
  const form = useShapeForm({ shape: coverEndpoints.addCoverNeed.input, ...options });
  return (
    <FormBody form={form} submitLabel="Save">
      <NumberField form={form} name="headcount" label="Number of guards" />
      <FieldRow>
        <TimeField form={form} name="startTime" label="Start" hint="In the site's time" />
        <TimeField form={form} name="endTime" label="End" />
      </FieldRow>
      <RecurrenceFields form={form} />
      {children}
    </FormBody>
  );
}
