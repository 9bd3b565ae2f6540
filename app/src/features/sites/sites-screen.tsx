import Plus from 'lucide-react-native/icons/plus';

import { LinkButton } from '@/ui/navigation/link-button';
import { LinkRow } from '@/ui/navigation/link-row';
import { Screen } from '@/ui/screen/screen';

import { SiteList } from './site-list';

export function SitesScreen() {
  return (
    <Screen
      title="Sites"
      actions={
        <LinkButton label="New site" icon={Plus} variant="masthead" href="/manage/site/new" />
      }
    >
      <SiteList
        renderSite={(site) => (
          <LinkRow title={site.name} subtitle={site.address} href={`/manage/site/${site.id}`} />
        )}
      />
    </Screen>
  );
}
