import { type DefaultValues, useWatch } from 'react-hook-form';

import { FormBody } from '@/ui/form/form-body';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { anyObject, type Infer, object } from '@scheduling/domain/api/shape';
import { assignmentFields } from '@scheduling/domain/api/shifts';
import type { Assignment } from '@scheduling/domain/shifts/assignment';

import { useSiteZone } from '../../company/use-company';
import { SiteField, type SiteOption } from '../../sites/site-options';
import { type EmployeeOption, EmployeeOptions } from '../../users/employee-options';

import { PeriodFields, requirePeriod, typedPeriodFields } from './period-fields';

const shiftForm = object({
  user: anyObject<EmployeeOption>(),
  site: anyObject<SiteOption>(),
  ...typedPeriodFields,
  notes: assignmentFields.notes,
});

interface ShiftFormProps {
  defaultValues: DefaultValues<Infer<typeof shiftForm>>;
  submitLabel: string;
  onSave: (assignment: Assignment) => Promise<unknown>;
}

export function ShiftForm({ defaultValues, submitLabel, onSave }: ShiftFormProps) {
  const form = useShapeForm({
    shape: shiftForm,
    defaultValues,
    async onSubmit({ user, site, notes, ...typedPeriod }): Promise<void> {
      await onSave({
        userId: user.id,
        siteId: site.id,
        notes,
        ...requirePeriod(typedPeriod, siteZone.zone),
      });
    },
  });
  const siteZone = useSiteZone(useWatch({ control: form.control, name: 'site' }));

  return (
    <FormBody form={form} submitLabel={submitLabel}>
      <SelectField
        form={form}
        name="user"
        label="Employee"
        OptionList={EmployeeOptions}
        getText={(user) => user.fullName}
      />
      <SiteField form={form} name="site" label="Site" />
      <PeriodFields form={form} {...siteZone} />
      <TextField form={form} name="notes" label="Notes" hint="The employee sees these." multiline />
    </FormBody>
  );
}
