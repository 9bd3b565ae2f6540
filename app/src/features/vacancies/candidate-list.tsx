import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { ActionButton } from '@/ui/action-button';
import { Badge } from '@/ui/badge';
import { Choice, toOptions } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { toggleItem } from '@/ui/form/multi-choice-field';
import { SearchInput } from '@/ui/form/search-input';
import { goBack } from '@/ui/navigation/navigate';
import { QueryList } from '@/ui/screen/query-list';
import { ScreenFooter } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { vacancyEndpoints } from '@scheduling/domain/api/vacancies';

import { AbsenceNotice } from '../absences/absence-notice';
import { itemStateBadges } from '../board/item-state';
import { useSiteZone } from '../company/use-company';
import { OfferButton } from '../offers/manager/offer-button';
import { ShiftStateBadge } from '../shifts/shift-state-badge';
import { ShiftSummary } from '../shifts/shift-summary';

import { AssignButton, type OpenPost } from './assign-button';
import { CandidateRow } from './candidate-row';
import type { Candidates } from './use-candidates';

export function CandidateList({ post, candidates }: { post: OpenPost; candidates: Candidates }) {
  const { query, search, setSearch } = candidates;
  const siteZone = useSiteZone(post.site);
  const [mode, setMode] = useState<'assign' | 'draft'>('assign');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const isShift = 'version' in post;

  const header = (
    <>
      <ShiftSummary
        shift={{ startAt: post.startAt, endAt: post.endAt }}
        {...siteZone}
        badge={
          isShift ? <ShiftStateBadge state={post.state} /> : <Badge {...itemStateBadges.vacant} />
        }
      >
        {isShift && <Text variant="strong">{post.user.fullName}</Text>}
        {!isShift && post.isOneOff && (
          <ActionButton
            label="Delete vacancy"
            variant="plain"
            endpoint={vacancyEndpoints.deleteVacancy}
            input={{ id: post.id }}
            confirmation={{
              title: 'Delete this vacancy?',
              message: 'The post no longer counts as needed.',
            }}
            onSuccess={goBack}
          />
        )}
      </ShiftSummary>
      {isShift && <AbsenceNotice shiftId={post.id} />}
      {!isShift && (
        <Choice
          label="How to fill it"
          options={toOptions({ assign: 'Assign now', draft: 'As a draft' })}
          value={mode}
          onChange={setMode}
        />
      )}
      <SearchInput label="Search candidates" onSearch={setSearch} />
    </>
  );

  return (
    <>
      <QueryList
        query={query}
        items={query.data}
        header={header}
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            isChosen={chosenIds.includes(candidate.id)}
            onToggle={() => setChosenIds(toggleItem(chosenIds, candidate.id))}
            action={<AssignButton post={post} candidate={candidate} isDraft={mode === 'draft'} />}
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title={search ? 'Nobody matches' : 'No other employees'}
            message={search ? undefined : 'Add people under Employees.'}
          />
        }
      />
      <ScreenFooter>
        <OfferButton post={post} chosenIds={chosenIds} />
      </ScreenFooter>
    </>
  );
}
