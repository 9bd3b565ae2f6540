import { useApiQuery } from '@/data/use-api-query';
import { Notice } from '@/ui/notice';
import { rosterEndpoints } from '@scheduling/domain/api/roster';

export function EntryObjections({ id }: { id: string }) {
  const { data: objections } = useApiQuery(rosterEndpoints.listEntryObjections, { id });
  return objections?.map(({ message, isBlocking }) => (
    <Notice key={message} tone={isBlocking ? 'critical' : 'caution'} message={message} />
  ));
}
