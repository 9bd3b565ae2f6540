import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { useApiQuery } from '@/data/use-api-query';
import { LinkButton } from '@/ui/navigation/link-button';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { siteEndpoints } from '@scheduling/domain/api/sites';

import { SiteCover } from '../cover/site-cover';
import { HistorySection } from '../history/history-screen';

import { SiteCard } from './site-card';

export function SiteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(siteEndpoints.getSite, { id });
  return (
    <Screen
      title="Site"
      actions={
        <LinkButton
          label="Edit"
          icon={Pencil}
          variant="masthead"
          href={`/manage/site/${id}/edit`}
        />
      }
    >
      <QueryBody query={query}>
        {(site) => (
          <>
            <SiteCard site={site} />
            <SiteCover siteId={id} />
            <HistorySection recordId={id} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
