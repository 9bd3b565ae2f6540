import { defineEndpoints } from './endpoint';
import { instant, text, uuid } from './primitives';
import { extend, list, object, oneOf } from './shape';

const deletionRequest = object({
  id: uuid,
  companyId: uuid,
  userId: uuid,
  requestedAt: instant,
  state: oneOf('open', 'done'),
});

export const privacyEndpoints = defineEndpoints({
  exportOwnData: {
    method: 'GET',
    path: '/profile/export',
    access: 'member',
    summary: "Get a ZIP of the caller's records, as JSON, and their documents' files.",
    isDownload: true,
  },
  requestDeletion: {
    method: 'POST',
    path: '/profile/deletion-request',
    access: 'member',
    summary: "Ask for the caller's data to be deleted. An open request keeps its first date.",
    output: deletionRequest,
  },
  listDeletionRequests: {
    method: 'GET',
    path: '/admin/deletion-requests',
    access: 'manager',
    summary: 'List the open deletion requests, oldest first.',
    output: list(extend(deletionRequest, { userName: text() })),
  },
  completeDeletionRequest: {
    method: 'POST',
    path: '/admin/deletion-requests/{id}/done',
    access: 'manager',
    summary: 'Mark a deletion request as done. This itself deletes nothing.',
    output: deletionRequest,
  },
});
