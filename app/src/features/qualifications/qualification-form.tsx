import type { PropsWithChildren } from 'react';

import { DateField } from '@/ui/form/date-time-fields';
import { FormBody } from '@/ui/form/form-body';
import { NumberField } from '@/ui/form/number-field';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { qualificationEndpoints } from '@scheduling/domain/api/qualifications';
import type { Infer } from '@scheduling/domain/api/shape';

import { QualificationNameField } from './qualification-name-field';

type QualificationInput = Infer<typeof qualificationEndpoints.addQualification.input>;

interface QualificationFormProps extends PropsWithChildren {
  defaultValues: QualificationInput;
  submitLabel: string;
  onSubmit: (input: QualificationInput) => Promise<unknown>;
}

export function QualificationForm({
  defaultValues,
  submitLabel,
  onSubmit,
  children,
}: QualificationFormProps) {
  const form = useShapeForm({
    shape: qualificationEndpoints.addQualification.input,
    defaultValues,
    // An untouched value may be the company's default, which must not be frozen onto the name.
    onSubmit: ({ warnDays, ...input }) =>
      onSubmit(warnDays === defaultValues.warnDays ? input : { ...input, warnDays: warnDays ?? 0 }),
  });
  return (
    <FormBody form={form} submitLabel={submitLabel}>
      {children}
      <QualificationNameField form={form} name="name" label="Name" />
      <DateField form={form} name="grantedOn" label="Granted on" />
      <DateField form={form} name="validUntil" label="Valid until" isOptional />
      <NumberField
        form={form}
        name="warnDays"
        label="Days of warning (optional)"
        hint="For a licence that must be renewed early. It applies to everybody who holds it."
      />
    </FormBody>
  );
}
