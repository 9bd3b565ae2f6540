import { defineEndpoints } from './endpoint';
import { integer } from './primitives';
import { object } from './shape';

export const attentionEndpoints = defineEndpoints({
  countPendingReviews: {
    method: 'GET',
    path: '/admin/pending-reviews',
    access: 'manager',
    summary: "Count what awaits a manager's decision.",
    output: object({ documents: integer(), deletionRequests: integer() }),
  },
});
