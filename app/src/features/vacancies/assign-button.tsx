import { useMutation } from '@tanstack/react-query';

import type { ManagedShift } from '@scheduling/domain/api/shifts';
import type { Candidate, Vacancy } from '@scheduling/domain/api/vacancies';
import type { RosterEdit } from '@scheduling/domain/roster/edits';
import { useServices } from '@/data/services';
import { showErrorToast } from '@/ui/action-button';
import { OnlineButton } from '@/ui/button';
import { goBack } from '@/ui/navigation/navigate';
import { showToast } from '@/ui/overlay/toast';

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
  const { createUuid } = useServices();
  const { saveEdits } = useRosterEdits({
    onSaved() {
      showToast(isDraft ? `Draft made for ${fullName}` : `${fullName} is assigned and notified`);
      goBack();
    },
  });

  function buildEdit(): RosterEdit {
    if ('version' in post)
      return {
        id: post.id,
        version: post.version,
        isDraft: false,
        before: post,
        after: { ...post, userId },
      };
    return {
      id: createUuid(),
      vacancyId: post.id,
      isDraft,
      before: null,
      after: { ...post, userId, notes: '' },
    };
  }

  const assign = useMutation({
    mutationFn: () => saveEdits([buildEdit()]),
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
