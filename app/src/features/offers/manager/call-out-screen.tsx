import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { TimeField } from '@/ui/form/date-time-fields';
import { FieldRow } from '@/ui/form/field-row';
import { FormBody } from '@/ui/form/form-body';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { FormError, useShapeForm } from '@/ui/form/use-shape-form';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen/screen';
import { limits } from '@scheduling/domain/api/limits';
import { offerEndpoints } from '@scheduling/domain/api/offers';
import { clockTime, integer, text } from '@scheduling/domain/api/primitives';
import { anyObject, object } from '@scheduling/domain/api/shape';
import { findNextInstant } from '@scheduling/domain/time/wall-clock';

import { useSiteZone } from '../../company/use-company';
import { SiteField, type SiteOption } from '../../sites/site-options';

const callOutForm = object({
  site: anyObject<SiteOption>(),
  headcount: integer(1, limits.headcount),
  endTime: clockTime,
  note: text({ allowEmpty: true }),
});

export function CallOutScreen() {
  const { now } = useDeviceTime();
  const start = useApiMutation(offerEndpoints.startCallOut, {
    onSuccess: ({ id }) => router.replace(`/manage/offer/${id}`),
  });
  const form = useShapeForm({
    shape: callOutForm,
    defaultValues: { headcount: 1, endTime: '', note: '' },
    async onSubmit({ site, endTime, ...details }): Promise<void> {
      const endAt = findNextInstant(endTime, now, zone);
      if (!endAt) throw new FormError({ endTime: 'The clocks skip this time tonight' });
      await start.mutateAsync({ siteId: site.id, endAt, ...details });
    },
  });
  const { zone, zoneLabel } = useSiteZone(useWatch({ control: form.control, name: 'site' }));

  return (
    <Screen title="Call-out" subtitle="People to a site, now">
      <FormBody form={form} submitLabel="Send call-out">
        <SiteField form={form} name="site" label="Site" />
        <FieldRow>
          <NumberField form={form} name="headcount" label="People needed" />
          <TimeField form={form} name="endTime" label="Until" hint={zoneLabel} />
        </FieldRow>
        <TextField form={form} name="note" label="Message (optional)" />
        <Notice
          tone="accent"
          message="It goes to everybody who is Ready for Duty, qualified and free. A push can be late or silenced: if nobody answers, phone them."
        />
      </FormBody>
    </Screen>
  );
}
