import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';

import { useApiQuery } from '@/data/use-api-query';
import { showErrorToast } from '@/ui/action-button';
import { Badge } from '@/ui/badge';
import { OnlineButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { goBack } from '@/ui/navigation/navigate';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { type Draft, rosterEndpoints } from '@scheduling/domain/api/roster';

import { itemStateBadges } from '../board/item-state';
import { useSiteZone } from '../company/use-company';
import { ShiftSummary } from '../shifts/shift-summary';

import { EntryObjections } from './entry-objections';
import { EntryTools } from './entry-tools';
import { useRosterEdits } from './use-roster-edits';

export function DraftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(rosterEndpoints.getDraft, { id });
  return (
    <Screen title="Draft" subtitle="The guard does not see it yet">
      <QueryBody query={query}>{(draft) => <DraftDetails draft={draft} />}</QueryBody>
    </Screen>
  );
}

function DraftDetails({ draft }: { draft: Draft }) {
  const { id, version, user, site } = draft;
  const siteZone = useSiteZone(site);
  const { saveEdits } = useRosterEdits();

  function deleteDraft() {
    saveEdits([{ id, version, isDraft: true, before: draft, after: null }]).catch(showErrorToast);
    goBack();
  }

  return (
    <>
      <ShiftSummary shift={draft} {...siteZone} badge={<Badge {...itemStateBadges.draft} />} />
      <EntryObjections id={id} />
      <RowGroup>
        <LinkRow icon={UserRound} title={user.fullName} href={`/manage/employee/${user.id}`} />
        <LinkRow
          icon={MapPin}
          title={site.name}
          subtitle={site.address}
          href={`/manage/site/${site.id}`}
        />
      </RowGroup>
      <Row wrap>
        <LinkButton label="Edit draft" icon={Pencil} fill href={`/manage/draft/${id}/edit`} />
        <OnlineButton label="Delete draft" variant="danger" fill onPress={deleteDraft} />
      </Row>
      <EntryTools entry={draft} />
    </>
  );
}
