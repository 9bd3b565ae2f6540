import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/data/use-api-query';
import { FormBody } from '@/ui/form/form-body';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type Site, siteEndpoints } from '@scheduling/domain/api/sites';

import { SiteFields, useEditSiteForm, useNewSiteForm } from './site-form';

export function NewSiteScreen() {
  const form = useNewSiteForm(useSaveAndClose(siteEndpoints.createSite, 'Site created'));
  return (
    <Screen title="New site">
      <FormBody form={form} submitLabel="Create site">
        <SiteFields form={form} />
      </FormBody>
    </Screen>
  );
}

export function EditSiteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(siteEndpoints.getSite, { id });
  return (
    <Screen title="Edit site">
      <WhenLoaded query={query}>{(site) => <EditSiteForm site={site} />}</WhenLoaded>
    </Screen>
  );
}

function EditSiteForm({ site }: { site: Site }) {
  const updateSite = useSaveAndClose(siteEndpoints.updateSite, 'Site saved');
  const form = useEditSiteForm(site, (changes) => updateSite({ id: site.id, ...changes }));
  return (
    <FormBody form={form} submitLabel="Save">
      <SiteFields form={form} />
    </FormBody>
  );
}
