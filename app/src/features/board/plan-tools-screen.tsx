import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { RowGroup } from '@/ui/card';
import { LinkRow } from '@/ui/navigation/link-row';
import { goBack } from '@/ui/navigation/navigate';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody } from '@/ui/screen/scroll-body';
import { boardEndpoints } from '@scheduling/domain/api/board';
import { rosterEndpoints } from '@scheduling/domain/api/roster';
import { formatCount } from '@scheduling/domain/text/format-count';
import { formatDateRange } from '@scheduling/domain/time/format';

import { clearUndoSteps } from '../roster/use-roster-edits';

import { useBoardView } from './board-view';

export function PlanToolsScreen() {
  const { scope, site, date } = useBoardView();
  const draftCount = useApiQuery(boardEndpoints.getBoardSummary, scope).data?.draftCount ?? 0;
  const siteParameter = `siteId=${site?.id ?? ''}`;

  return (
    <Screen title="Plan tools" subtitle={`${site?.name ?? 'All sites'}, ${formatDateRange(scope)}`}>
      <ScrollBody>
        <RowGroup>
          <LinkRow
            title="Auto-fill"
            subtitle="Fills the vacancies fairly, within every rule"
            icon={WandSparkles}
            href="/manage/auto-fill"
          />
          <LinkRow
            title="Apply a rotation"
            subtitle="Crews on a repeating pattern"
            icon={RefreshCw}
            href={`/manage/rotation/apply?${siteParameter}`}
          />
          <LinkRow
            title="Copy weeks"
            subtitle="Repeat what is already planned"
            icon={Copy}
            href="/manage/copy-weeks"
          />
          <LinkRow
            title="New draft"
            subtitle="One shift, published later"
            icon={Pencil}
            href={`/manage/draft/new?date=${date}&${siteParameter}`}
          />
          <LinkRow
            title="Add a vacancy"
            subtitle="One extra post. Regular cover is set on the site."
            icon={CircleAlert}
            href="/manage/vacancy/new"
          />
          <LinkRow title="Print a site's roster" icon={Printer} href="/manage/print-roster" />
        </RowGroup>
        {draftCount > 0 && (
          <ActionButton
            label={`Discard ${formatCount(draftCount, 'draft')}`}
            variant="danger"
            endpoint={rosterEndpoints.discardDrafts}
            input={{ ...scope, expectedCount: draftCount }}
            confirmation={{
              title: 'Discard these drafts?',
              message: 'Published shifts stay. This cannot be undone.',
            }}
            onSuccess={() => {
              clearUndoSteps();
              goBack();
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
