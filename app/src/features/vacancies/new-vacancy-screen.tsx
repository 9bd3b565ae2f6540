import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { useApiMutation } from '@/data/use-api-mutation';
import { FormBody } from '@/ui/form/form-body';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Screen } from '@/ui/screen/screen';
import { anyObject, object } from '@scheduling/domain/api/shape';
import { vacancyEndpoints } from '@scheduling/domain/api/vacancies';

import { useBoardView } from '../board/board-view';
import { useSiteZone } from '../company/use-company';
import { PeriodFields, requirePeriod, typedPeriodFields } from '../shifts/manager/period-fields';
import { SiteField, type SiteOption } from '../sites/site-options';

const vacancyForm = object({ site: anyObject<SiteOption>(), ...typedPeriodFields });

export function NewVacancyScreen() {
  const view = useBoardView();
  const createVacancy = useApiMutation(vacancyEndpoints.createVacancy, {
    onSuccess: ({ id }) => router.replace(`/manage/vacancy/${id}`),
  });
  const form = useShapeForm({
    shape: vacancyForm,
    defaultValues: { site: view.site, date: view.date, startTime: '', endTime: '' },
    async onSubmit({ site, ...typedPeriod }): Promise<void> {
      await createVacancy.mutateAsync({
        siteId: site.id,
        ...requirePeriod(typedPeriod, siteZone.zone),
      });
    },
  });
  const siteZone = useSiteZone(useWatch({ control: form.control, name: 'site' }));

  return (
    <Screen title="Add a vacancy" subtitle="One extra post, once">
      <FormBody form={form} submitLabel="Add vacancy">
        <SiteField form={form} name="site" label="Site" />
        <PeriodFields form={form} {...siteZone} />
      </FormBody>
    </Screen>
  );
}
