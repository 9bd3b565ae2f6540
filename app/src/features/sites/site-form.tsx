import { Button } from '@/ui/button';
import { type OptionListProps, SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { useEditForm } from '@/ui/form/use-edit-form';
import { FormError, type ShapeForm, useShapeForm } from '@/ui/form/use-shape-form';
import type { EndpointInput } from '@scheduling/domain/api/endpoint';
import { text } from '@scheduling/domain/api/primitives';
import { type Infer, object } from '@scheduling/domain/api/shape';
import { type Site, type siteEndpoints, siteFields } from '@scheduling/domain/api/sites';
import { formatCoordinates, parseCoordinates } from '@scheduling/domain/sites/coordinates';

import { TimeZoneOptions } from '../company/time-zone-options';

import { RequiredQualificationsField } from './required-qualifications-field';

const { lat, lng, ...typedSiteFields } = siteFields;
const siteForm = object({ ...typedSiteFields, location: text({ maxLength: 2_000 }) });

const LOCATION_PROBLEM =
  'No coordinates found. Type them like 53.5413, 9.9845. A short link holds none: open it and copy the full address.';

type SiteInput = EndpointInput<typeof siteEndpoints.createSite>;

function toFormValues(site: Site): Infer<typeof siteForm> {
  const { id, companyId, lat, lng, ...fields } = site;
  return { ...fields, location: formatCoordinates(site, ', ') };
}

function requireCoordinates(location: string) {
  const coordinates = parseCoordinates(location);
  if (!coordinates) throw new FormError({ location: LOCATION_PROBLEM });
  return coordinates;
}

export function useNewSiteForm(onSave: (input: SiteInput) => Promise<unknown>) {
  return useShapeForm({
    shape: siteForm,
    defaultValues: {
      name: '',
      address: '',
      location: '',
      timeZone: null,
      requiredQualifications: [],
      instructions: '',
      phone: '',
    },
    async onSubmit({ location, ...fields }) {
      await onSave({ ...fields, ...requireCoordinates(location) });
    },
  });
}

export function useEditSiteForm(
  site: Site,
  onSave: (changes: Partial<SiteInput>) => Promise<unknown>,
) {
  return useEditForm({
    shape: siteForm,
    storedValues: toFormValues(site),
    async onSubmit({ location, ...fields }) {
      await onSave({ ...fields, ...(location && requireCoordinates(location)) });
    },
  });
}

export function SiteFields({ form }: { form: ShapeForm<Infer<typeof siteForm>> }) {
  return (
    <>
      <TextField form={form} name="name" label="Site name" autoCapitalize="words" />
      <TextField form={form} name="address" label="Address" />
      <TextField
        form={form}
        name="location"
        label="Coordinates or map link"
        hint="Directions lead here. Paste a link from Google Maps, Apple Maps or OpenStreetMap."
        placeholder="53.5413, 9.9845"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RequiredQualificationsField
        form={form}
        name="requiredQualifications"
        label="Required qualifications"
        hint="Nobody without them can be given a shift here."
      />
      <TextField form={form} name="phone" label="Site phone (optional)" inputMode="tel" />
      <TextField
        form={form}
        name="instructions"
        label="Standing instructions (optional)"
        hint="Guards see them on each of their shifts here."
        multiline
      />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        OptionList={SiteZoneOptions}
        getText={(zone) => zone ?? 'Same as the company'}
      />
    </>
  );
}

function SiteZoneOptions({ onSelect }: OptionListProps<string | null>) {
  return (
    <TimeZoneOptions onSelect={onSelect}>
      <Button label="Same as the company" onPress={() => onSelect(null)} />
    </TimeZoneOptions>
  );
}
