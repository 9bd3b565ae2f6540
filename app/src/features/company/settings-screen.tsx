import { useApiMutation } from '@/data/use-api-mutation';
import { Section } from '@/ui/card';
import { TimeField } from '@/ui/form/date-time-fields';
import { FieldRow } from '@/ui/form/field-row';
import { FormBody } from '@/ui/form/form-body';
import { NumberField } from '@/ui/form/number-field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { useEditForm } from '@/ui/form/use-edit-form';
import { showToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type Company, companyEndpoints } from '@scheduling/domain/api/company';

import { HistorySection } from '../history/history-screen';
import { HolidayRegionField } from '../reports/holiday-region-field';

import { TimeZoneOptions } from './time-zone-options';
import { useCompany } from './use-company';

export function SettingsScreen() {
  const query = useCompany();
  return (
    <Screen title="Settings">
      <WhenLoaded query={query}>{(company) => <SettingsForm company={company} />}</WhenLoaded>
    </Screen>
  );
}

function SettingsForm({ company: { id, ...settings } }: { company: Company }) {
  const updateCompany = useApiMutation(companyEndpoints.updateCompany, {
    onSuccess: () => showToast('Settings saved'),
  });
  const form = useEditForm({
    shape: companyEndpoints.updateCompany.input,
    storedValues: settings,
    onSubmit: (input) => updateCompany.mutateAsync(input),
  });

  return (
    <FormBody form={form} submitLabel="Save">
      <TextField form={form} name="name" label="Company name" />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="A site can have its own."
        OptionList={TimeZoneOptions}
        getText={(zone: string) => zone}
      />
      <NumberField form={form} name="warnDays" label="Days of warning before an expiry" />
      <Section title="Warn when planning">
        <FieldRow minFieldWidth={200}>
          <NumberField form={form} name="minRestHours" label="Least hours of rest" hasDecimals />
          <NumberField form={form} name="maxWeekHours" label="Most hours in a week" hasDecimals />
          <NumberField form={form} name="maxConsecutiveDays" label="Most days in a row" />
        </FieldRow>
      </Section>
      <Section title="Hours reports">
        <FieldRow>
          <TimeField form={form} name="nightStartTime" label="Night starts" />
          <TimeField form={form} name="nightEndTime" label="Night ends" />
        </FieldRow>
        <HolidayRegionField form={form} name="holidayRegion" label="Public holidays" />
      </Section>
      <HistorySection recordId={id} />
    </FormBody>
  );
}
