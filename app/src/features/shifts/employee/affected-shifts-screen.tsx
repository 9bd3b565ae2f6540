import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';

import { useAffectedShiftIds } from '../../attention/coverage-gap-notices';

import { useUpcomingShifts } from './shift-queries';
import { ShiftRow } from './shift-row';

export function AffectedShiftsScreen() {
  const query = useUpcomingShifts();
  const ids = useAffectedShiftIds();
  return (
    <Screen title="Affected shifts">
      <QueryList
        query={query}
        items={ids && query.data?.filter(({ id }) => ids.has(id))}
        header={
          ids?.size ? (
            <Notice
              tone="accent"
              message="Your manager sees these too. If you have renewed, add the new certificate under Documents."
            />
          ) : null
        }
        renderItem={(shift) => <ShiftRow shift={shift} />}
        emptyState={<EmptyState icon={ShieldCheck} title="No shift is affected" />}
      />
    </Screen>
  );
}
