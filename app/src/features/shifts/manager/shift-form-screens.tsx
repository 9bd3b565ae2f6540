import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/data/services';
import { useApiQuery } from '@/data/use-api-query';
import { FormError } from '@/ui/form/use-shape-form';
import { goBack } from '@/ui/navigation/navigate';
import { showToast } from '@/ui/overlay/toast';
import { Spinner } from '@/ui/screen/query-status';
import { Screen } from '@/ui/screen/screen';
import { WhenLoaded } from '@/ui/screen/scroll-body';
import { type Draft, rosterEndpoints } from '@scheduling/domain/api/roster';
import { shiftEndpoints } from '@scheduling/domain/api/shifts';
import type { RosterEdit } from '@scheduling/domain/roster/edits';
import { toTypedPeriod } from '@scheduling/domain/shifts/typed-period';

import { useCompanyToday, useSiteZone } from '../../company/use-company';
import { usePreselection } from '../../roster/use-preselection';
import { useRosterEdits } from '../../roster/use-roster-edits';

import { ShiftForm } from './shift-form';

function useSaveEditAndClose(isDraft: boolean) {
  const { saveEdits } = useRosterEdits({
    onSaved() {
      showToast(isDraft ? 'Draft saved' : 'Shift saved');
      goBack();
    },
  });
  return async (edit: RosterEdit) => {
    if (!(await saveEdits([edit])))
      throw new FormError({ warnings: 'Not saved, because of the warning.' });
  };
}

export const NewShiftScreen = () => <NewEntryScreen isDraft={false} />;
export const NewDraftScreen = () => <NewEntryScreen isDraft />;

function NewEntryScreen({ isDraft }: { isDraft: boolean }) {
  const today = useCompanyToday();
  const {
    date = today,
    startTime = '',
    endTime = '',
  } = useLocalSearchParams<Partial<Record<'date' | 'startTime' | 'endTime', string>>>();
  const { isLoading, user, site } = usePreselection();
  // A retry after a lost response sends the same id, so it cannot make a second shift.
  const [id] = useState(useServices().createUuid);
  const saveEdit = useSaveEditAndClose(isDraft);

  return (
    <Screen title={isDraft ? 'New draft' : 'New shift'}>
      {isLoading ? (
        <Spinner />
      ) : (
        <ShiftForm
          defaultValues={{ user, site, date, startTime, endTime, notes: '' }}
          submitLabel={isDraft ? 'Save draft' : 'Assign and notify'}
          onSave={(after) => saveEdit({ id, isDraft, before: null, after })}
        />
      )}
    </Screen>
  );
}

export function EditShiftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(shiftEndpoints.getManagedShift, { id });
  return (
    <Screen title="Edit shift">
      <WhenLoaded query={query}>
        {(shift) => <EditEntryForm loadedEntry={shift} isDraft={false} />}
      </WhenLoaded>
    </Screen>
  );
}

export function EditDraftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(rosterEndpoints.getDraft, { id });
  return (
    <Screen title="Edit draft">
      <WhenLoaded query={query}>
        {(draft) => <EditEntryForm loadedEntry={draft} isDraft />}
      </WhenLoaded>
    </Screen>
  );
}

function EditEntryForm({ loadedEntry, isDraft }: { loadedEntry: Draft; isDraft: boolean }) {
  // A background reload must not advance the version, or this form would overwrite a newer edit.
  const [before] = useState(loadedEntry);
  const { id, version, user, site, notes } = before;
  const { zone } = useSiteZone(site);
  const saveEdit = useSaveEditAndClose(isDraft);

  return (
    <ShiftForm
      defaultValues={{ user, site, notes, ...toTypedPeriod(before, zone) }}
      submitLabel={isDraft ? 'Save draft' : 'Save and notify'}
      onSave={(after) => saveEdit({ id, version, isDraft, before, after })}
    />
  );
}
