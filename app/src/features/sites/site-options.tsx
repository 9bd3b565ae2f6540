import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useApiMutation } from '@/data/use-api-mutation';
import { Button } from '@/ui/button';
import type { FieldProps } from '@/ui/form/field';
import { type OptionListProps, SelectField } from '@/ui/form/select-field';
import { SubmitButton } from '@/ui/form/submit-button';
import { ListRow } from '@/ui/list-row';
import { ScrollBody } from '@/ui/screen/scroll-body';
import { type Site, siteEndpoints } from '@scheduling/domain/api/sites';

import { SiteFields, useNewSiteForm } from './site-form';
import { SiteList } from './site-list';

export type SiteOption = Pick<Site, 'id' | 'name' | 'timeZone'>;

/** Picks a site, or creates one without leaving the form that needs it. */
export function SiteField<Values extends FieldValues>(props: FieldProps<Values, SiteOption>) {
  return <SelectField {...props} OptionList={SiteOptions} getText={(site) => site.name} />;
}

export function SiteOptions({ onSelect }: OptionListProps<SiteOption>) {
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <InlineSiteForm onSelect={onSelect} />;
  return (
    <SiteList
      renderSite={(site) => (
        <ListRow title={site.name} subtitle={site.address} onPress={() => onSelect(site)} />
      )}
    >
      <Button label="New site" icon={Plus} onPress={() => setIsCreating(true)} />
    </SiteList>
  );
}

function InlineSiteForm({ onSelect }: OptionListProps<SiteOption>) {
  const createSite = useApiMutation(siteEndpoints.createSite, {
    onSuccess: (site) => onSelect(site),
  });
  const form = useNewSiteForm((input) => createSite.mutateAsync(input));
  return (
    <ScrollBody>
      <SiteFields form={form} />
      <SubmitButton form={form} label="Create site" />
    </ScrollBody>
  );
}
