import Send from 'lucide-react-native/icons/send';

import { ActionButton } from '@/ui/action-button';
import { showToast } from '@/ui/overlay/toast';
import { rosterEndpoints } from '@scheduling/domain/api/roster';
import { formatCount } from '@scheduling/domain/text/format-count';
import { formatDateRange } from '@scheduling/domain/time/format';

import { clearUndoSteps } from '../roster/use-roster-edits';

import { useBoardView } from './board-view';

export function PublishButton({ draftCount }: { draftCount: number }) {
  const { scope, site } = useBoardView();
  return (
    <ActionButton
      label={`Publish ${formatCount(draftCount, 'draft')}`}
      icon={Send}
      variant="primary"
      endpoint={rosterEndpoints.publishDrafts}
      input={{ ...scope, expectedCount: draftCount }}
      confirmation={{
        title: 'Publish these drafts?',
        message: `The drafts of ${formatDateRange(scope)} at ${site?.name ?? 'all sites'} become shifts, and each guard gets one message.`,
      }}
      onSuccess={({ shiftCount, personCount }) => {
        clearUndoSteps();
        showToast(
          `Published ${formatCount(shiftCount, 'shift')} to ${formatCount(personCount, 'guard')}`,
        );
      }}
    />
  );
}
