import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { boolean, instant, reason, text, uuid } from './primitives';
import { periodFields } from './ranges';
import { list, nullable, object, optionalFields } from './shape';
import { version } from './shifts';
import { site } from './sites';

const absence = object({
  id: uuid,
  shiftId: uuid,
  userId: uuid,
  userName: text(),
  reason,
  reportedAt: instant,
  ...periodFields,
  site,
});

export const absenceEndpoints = defineEndpoints({
  listAbsences: {
    method: 'GET',
    path: '/absences',
    access: 'member',
    summary:
      'List the "Can\'t work" reports whose shift is still the guard\'s. An employee gets their own.',
    output: list(absence),
    isCachedOffline: true,
  },
  reportAbsence: {
    method: 'POST',
    path: '/shifts/{id}/absence',
    access: 'employee',
    summary: "Tell the managers that the caller cannot work a shift. It stays the caller's.",
    input: object({ reason }),
    output: absence,
  },
  retractAbsence: {
    method: 'DELETE',
    path: '/shifts/{id}/absence',
    access: 'employee',
    summary: 'Tell the managers that the caller can work the shift after all.',
  },
  releaseShift: {
    method: 'POST',
    path: '/shifts/{id}/release',
    access: 'manager',
    summary:
      'Cancel a shift, or end a running one now, and leave a vacancy for each post that it covered. With `offer`, also offer them to `userIds` or to all who are eligible. Returns the first. `requiresAbsence` refuses it if the guard has no open "Can\'t work" report.',
    input: object(
      optionalFields({
        version,
        requiresAbsence: boolean,
        offer: boolean,
        userIds: list(uuid, limits.idsPerRequest),
      }),
    ),
    output: object({ vacancyId: uuid, offerId: nullable(uuid) }),
  },
});
