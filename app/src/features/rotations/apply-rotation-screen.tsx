import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useApiMutation } from '@/data/use-api-mutation';
import { useApiQuery } from '@/data/use-api-query';
import { Choice } from '@/ui/choice';
import { DateRangeFields } from '@/ui/form/date-range-fields';
import { DateField } from '@/ui/form/date-time-fields';
import { FieldFrame } from '@/ui/form/field';
import { FormBody } from '@/ui/form/form-body';
import { MultiSelectField } from '@/ui/form/multi-select-field';
import { FormError, useShapeForm } from '@/ui/form/use-shape-form';
import { useValidValues } from '@/ui/form/use-valid-values';
import { LinkButton } from '@/ui/navigation/link-button';
import { Spinner } from '@/ui/screen/query-status';
import { Screen } from '@/ui/screen/screen';
import { calendarDate } from '@scheduling/domain/api/primitives';
import { dateRangeFields, withDateRange } from '@scheduling/domain/api/ranges';
import { type Rotation, rotationEndpoints, rotationTimes } from '@scheduling/domain/api/rotations';
import { anyObject, type Infer, nullable, object } from '@scheduling/domain/api/shape';
import { listShiftLetters } from '@scheduling/domain/rotations/expand-rotation';
import { presetRotations, standardTimes } from '@scheduling/domain/rotations/presets';
import { getMonthDates } from '@scheduling/domain/time/day-number';

import { setBoardView, useBoardView } from '../board/board-view';
import { useCompanyToday } from '../company/use-company';
import { DraftingPreview, showNewDrafts } from '../roster/drafting-preview';
import { usePreselection } from '../roster/use-preselection';
import { SiteField, type SiteOption } from '../sites/site-options';
import { type EmployeeOption, EmployeeOptions } from '../users/employee-options';

import { LetterTimeFields, PatternStrip } from './rotation-fields';

const rotationForm = withDateRange(
  object({
    site: anyObject<SiteOption>(),
    ...dateRangeFields,
    cycleStartDate: nullable(calendarDate),
    times: rotationTimes,
    membersByCrew: anyObject<Record<string, EmployeeOption[]>>(),
  }),
);

const presets = presetRotations.map((preset) => ({ ...preset, id: preset.name }));

const getCrewLetter = (index: number) => String.fromCharCode('A'.charCodeAt(0) + index);

function toInput(
  { site, membersByCrew, cycleStartDate, ...values }: Infer<typeof rotationForm>,
  crews: Rotation['crews'],
) {
  const staffedCrews = crews
    .map((crew, index) => ({
      ...crew,
      userIds: membersByCrew[getCrewLetter(index)]?.map(({ id }) => id) ?? [],
    }))
    .filter(({ userIds }) => userIds.length > 0);
  return {
    ...values,
    siteId: site.id,
    cycleStartDate: cycleStartDate ?? values.fromDate,
    crews: staffedCrews,
  };
}

export function ApplyRotationScreen() {
  const { isLoading, site } = usePreselection();
  return (
    <Screen title="Apply a rotation">
      {isLoading ? <Spinner /> : <RotationForm site={site} />}
    </Screen>
  );
}

function RotationForm({ site }: { site: SiteOption | undefined }) {
  const { data: ownRotations = [] } = useApiQuery(rotationEndpoints.listRotations, {});
  const rotations = [...presets, ...ownRotations];
  const [rotationId, setRotationId] = useState(presets[0]?.id);
  const rotation = rotations.find(({ id }) => id === rotationId);
  const today = useCompanyToday();
  const { fromDate, untilDate } = getMonthDates(useBoardView().date);
  const crews = rotation?.crews ?? [];

  const apply = useApiMutation(rotationEndpoints.applyRotation, { onSuccess: showNewDrafts });
  const form = useShapeForm({
    shape: rotationForm,
    defaultValues: {
      site,
      fromDate: fromDate < today && today <= untilDate ? today : fromDate,
      untilDate,
      cycleStartDate: null,
      times: standardTimes,
      membersByCrew: {},
    },
    async onSubmit(values) {
      const input = toInput(values, crews);
      if (input.crews.length === 0) throw new FormError({ crews: 'Add somebody to a crew first.' });
      setBoardView({ date: values.fromDate, span: 'month', site: values.site });
      await apply.mutateAsync(input);
    },
  });
  const values = useValidValues(form, rotationForm);
  const previewInput = values && toInput(values, crews);

  function chooseRotation({ id, times }: Rotation & { id: string }) {
    setRotationId(id);
    form.setValue('times', { ...standardTimes, ...times });
  }

  return (
    <FormBody form={form} submitLabel="Create drafts">
      <SiteField form={form} name="site" label="Site" />
      <DateRangeFields form={form} />
      <FieldFrame label="Rotation">
        <Choice
          label="Rotation"
          options={rotations.map((value) => ({ value, label: value.name }))}
          value={rotation}
          onChange={chooseRotation}
        />
        <LinkButton
          label="Your own rotations"
          icon={Plus}
          variant="plain"
          href="/manage/rotation/own"
        />
      </FieldFrame>
      {crews.map((crew, index) => (
        <MultiSelectField
          key={index}
          form={form}
          name={`membersByCrew.${getCrewLetter(index)}`}
          label={`Crew ${getCrewLetter(index)}`}
          OptionList={EmployeeOptions}
          getText={({ fullName }) => fullName}
        >
          <PatternStrip crew={crew} />
        </MultiSelectField>
      ))}
      <LetterTimeFields form={form} letters={listShiftLetters(crews)} />
      <DateField
        form={form}
        name="cycleStartDate"
        label="The cycle began on"
        hint="To continue a rotation, enter the day it first started."
        isOptional
      />
      {previewInput && previewInput.crews.length > 0 && (
        <DraftingPreview endpoint={rotationEndpoints.applyRotation} input={previewInput} />
      )}
    </FormBody>
  );
}
