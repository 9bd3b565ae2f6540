import { useState } from 'react';

import { usePagedQuery } from '@/data/use-paged-query';
import type { vacancyEndpoints } from '@scheduling/domain/api/vacancies';

type CandidateEndpoint = (typeof vacancyEndpoints)['listShiftCandidates' | 'listVacancyCandidates'];

export type Candidates = ReturnType<typeof useCandidates>;

/** The screen calls this, so that the candidates load together with the post and not after it. */
export function useCandidates(endpoint: CandidateEndpoint, id: string) {
  const [search, setSearch] = useState('');
  return { query: usePagedQuery(endpoint, { id, search }), search, setSearch };
}
