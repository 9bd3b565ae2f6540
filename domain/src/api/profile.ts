import { defineEndpoints } from './endpoint';
import { timeZone } from './primitives';
import { qualification } from './qualifications';
import { type Infer, list, object, optionalFields } from './shape';
import { dutyStatus, personalFields, userFields } from './users';

const profile = object({ ...userFields, qualifications: list(qualification) });
export type Profile = Infer<typeof profile>;

export const profileEndpoints = defineEndpoints({
  getProfile: {
    method: 'GET',
    path: '/profile',
    access: 'member',
    summary: "Get the caller's profile.",
    output: profile,
    isCachedOffline: true,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/profile',
    access: 'member',
    summary: "Edit the caller's personal details, duty status or device time zone.",
    input: object(optionalFields({ ...personalFields, dutyStatus, timeZone })),
    output: profile,
  },
});
