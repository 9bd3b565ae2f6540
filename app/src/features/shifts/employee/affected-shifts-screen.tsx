import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';

import { useAffectedShiftIds, useCoverageGaps } from '../../attention/coverage-gap-notices';
import { RenewalButtons } from '../../qualifications/renewal-buttons';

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
        header={<Causes />}
        renderItem={(shift) => <ShiftRow shift={shift} />}
        emptyState={<EmptyState icon={ShieldCheck} title="No shift is affected" />}
      />
    </Screen>
  );
}

function Causes() {
  const gaps = useCoverageGaps() ?? [];
  if (gaps.length === 0) return null;
  const causes = gaps.map(({ cause }) => cause).join('. ');
  return (
    <>
      <Notice tone="critical" message={`${causes}. Your manager sees these shifts too.`} />
      <RenewalButtons />
    </>
  );
}
