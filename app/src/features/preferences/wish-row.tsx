import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';

import { ListRow } from '@/ui/list-row';
import type { Wish } from '@scheduling/domain/api/preferences';
import { formatRecurrence } from '@scheduling/domain/time/format';

export function WishRow({ wish, trailing }: { wish: Wish; trailing?: ReactNode }) {
  const work = wish.kind ? `work ${wish.kind} shifts` : 'work';
  return (
    <ListRow
      icon={wish.wantsToWork ? ThumbsUp : ThumbsDown}
      title={`${wish.wantsToWork ? 'Would like to' : 'Would rather not'} ${work}`}
      subtitle={formatRecurrence(wish)}
      trailing={trailing}
    />
  );
}
