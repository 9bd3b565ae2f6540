import Send from 'lucide-react-native/icons/send';

import { ActionButton } from '@/ui/action-button';
import { showToast } from '@/ui/overlay/toast';
import { rosterEndpoints, type RosterScope } from '@scheduling/domain/api/roster';
import { formatCount } from '@scheduling/domain/text/format-count';
import { formatDateRange } from '@scheduling/domain/time/format';

import { clearUndoSteps } from '../roster/use-roster-edits';

export function PublishButton({ scope, draftCount }: { scope: RosterScope; draftCount: number }) {
  return (
    <ActionButton
      label={`Publish ${formatCount(draftCount, 'draft')}`}
      icon={Send}
      variant="primary"
      endpoint={rosterEndpoints.publishDrafts}
      input={{ ...scope, expectedCount: draftCount }}
      confirmation={{
        title: 'Publish these drafts?',
        message: `The drafts of ${formatDateRange(scope)} become shifts, and each guard gets one message.`,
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
