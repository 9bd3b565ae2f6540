import { useMutation } from '@tanstack/react-query';

import { useDeviceTime } from '@/data/device-time';
import { useServices } from '@/data/services';
import { showErrorToast } from '@/ui/action-button';
import { OnlineButton } from '@/ui/button';
import { goBack } from '@/ui/navigation/navigate';
import { showToast } from '@/ui/overlay/toast';
import type { ManagedShift } from '@scheduling/domain/api/shifts';
import type { Candidate, Vacancy } from '@scheduling/domain/api/vacancies';
import type { RosterEdit } from '@scheduling/domain/roster/edits';
import { splitAtCurrentMinute } from '@scheduling/domain/shifts/period';

import { useRosterEdits } from '../roster/use-roster-edits';

/** What needs a person: a vacancy, or a shift whose guard is to be replaced. */
export type OpenPost = Vacancy | ManagedShift;

interface AssignButtonProps {
  post: OpenPost;
  candidate: Candidate;
  isDraft: boolean;
}

export function AssignButton({
  post,
  candidate: { userId, fullName },
  isDraft,
}: AssignButtonProps) {
  const { now } = useDeviceTime();
  const { createUuid } = useServices();
  const { saveEdits } = useRosterEdits({
    onSaved() {
      showToast(isDraft ? `Draft made for ${fullName}` : `${fullName} is assigned and notified`);
      goBack();
    },
  });

  function buildEdits(): RosterEdit[] {
    const newShift = { id: createUuid(), isDraft, before: null };
    if (!('version' in post))
      return [{ ...newShift, vacancyId: post.id, after: { ...post, userId, notes: '' } }];

    const storedShift = { id: post.id, version: post.version, isDraft, before: post };
    const { worked, remaining } = splitAtCurrentMinute(post, now);
    if (!worked) return [{ ...storedShift, after: { ...post, userId } }];
    return [
      { ...storedShift, after: { ...post, ...worked } },
      { ...newShift, after: { ...post, ...remaining, userId } },
    ];
  }

  const assign = useMutation({
    mutationFn: () => saveEdits(buildEdits()),
    onError: showErrorToast,
  });
  const label = isDraft ? 'Draft' : 'Assign';
  return (
    <OnlineButton
      label={label}
      accessibilityLabel={`${label} ${fullName}`}
      isPending={assign.isPending}
      onPress={() => assign.mutate()}
    />
  );
}
