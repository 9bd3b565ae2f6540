import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useApiQuery } from '@/data/use-api-query';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type ManagedShift, shiftEndpoints } from '@scheduling/domain/api/shifts';
import { toTypedPeriod } from '@scheduling/domain/shifts/typed-period';

import { ShiftForm } from './shift-form';
import { useCompanyToday, useSiteZone } from '../../company/use-company';

export function NewShiftScreen() {
  const today = useCompanyToday();
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  const createShift = useSaveAndClose(shiftEndpoints.createShift, 'Shift assigned');
  return (
    <Screen title="New shift">
      <ShiftForm
        defaultValues={{ date, startTime: '', endTime: '', notes: '' }}
        submitLabel="Assign and notify"
        onSave={createShift}
      />
    </Screen>
  );
}

export function EditShiftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(shiftEndpoints.getManagedShift, { id });
  return (
    <Screen title="Edit shift">
      <WhenLoaded query={query}>{(shift) => <EditShiftForm loadedShift={shift} />}</WhenLoaded>
    </Screen>
  );
}

function EditShiftForm({ loadedShift }: { loadedShift: ManagedShift }) {
  // A background reload must not advance the version, or this form would overwrite a newer edit.
  const [shift] = useState(loadedShift);
  const { id, version, user, site, notes } = shift;
  const { zone } = useSiteZone(site);
  const updateShift = useSaveAndClose(shiftEndpoints.updateShift, 'Shift saved');

  return (
    <ShiftForm
      defaultValues={{ user, site, notes, ...toTypedPeriod(shift, zone) }}
      submitLabel="Save and notify"
      onSave={(assignment) => updateShift({ id, version, ...assignment })}
    />
  );
}
