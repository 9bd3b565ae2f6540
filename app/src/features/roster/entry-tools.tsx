import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import type { PropsWithChildren } from 'react';

import { RowGroup } from '@/ui/card';
import { LinkRow } from '@/ui/navigation/link-row';
import type { Draft } from '@scheduling/domain/api/roster';
import { getDailyTimes, getStartDate } from '@scheduling/domain/shifts/daily-period';

import { useSiteZone } from '../company/use-company';

/** What can be done with a shift and a draft alike. `children` are further rows. */
export function EntryTools({ entry, children }: PropsWithChildren<{ entry: Draft }>) {
  const { zone } = useSiteZone(entry.site);
  const { id, userId, siteId } = entry;
  const copyParameters = new URLSearchParams({
    userId,
    siteId,
    date: getStartDate(entry, zone),
    ...getDailyTimes(entry, zone),
  });
  return (
    <RowGroup>
      {children}
      <LinkRow
        title="Copy as a draft"
        icon={Copy}
        href={`/manage/draft/new?${copyParameters.toString()}`}
      />
      <LinkRow title="Repeat weekly" icon={Repeat} href={`/manage/repeat/${id}`} />
    </RowGroup>
  );
}
