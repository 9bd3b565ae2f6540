import { router } from 'expo-router';

import { usePagedQuery } from '@/data/use-paged-query';
import { Notice } from '@/ui/notice';
import { attentionEndpoints, type CoverageGap } from '@scheduling/domain/api/attention';
import { formatCount } from '@scheduling/domain/text/format-count';

/** "First aid ends 14 May; 6 booked shifts affected" */
export function describeGap({ cause, shiftIds }: CoverageGap): string {
  return `${cause}; ${formatCount(shiftIds.length, 'booked shift')} ${/ ends \d+ \w+$/.test(cause) ? 'after that' : 'affected'}`;
}

/** Without `userId`, the signed-in guard's. */
export function useCoverageGaps(userId?: string): CoverageGap[] | undefined {
  return usePagedQuery(attentionEndpoints.listCoverageGaps, { userId }).data;
}

export function useAffectedShiftIds(userId?: string): Set<string> | undefined {
  const gaps = useCoverageGaps(userId);
  return gaps && new Set(gaps.flatMap(({ shiftIds }) => shiftIds));
}

export function CoverageGapNotices({ userId }: { userId?: string }) {
  const gaps = useCoverageGaps(userId);
  const href = userId ? `/manage/employee/${userId}/affected-shifts` : '/affected-shifts';
  return gaps?.map((gap) => (
    <Notice
      key={gap.id}
      tone="critical"
      message={describeGap(gap)}
      action={{ label: 'Show shifts', onPress: () => router.push(href) }}
    />
  ));
}
