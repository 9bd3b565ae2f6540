import { defineEndpoints } from './endpoint';
import { instant, opaqueString } from './primitives';
import { nullable, object } from './shape';

export const calendarEndpoints = defineEndpoints({
  getCalendarLink: {
    method: 'GET',
    path: '/profile/calendar-link',
    access: 'member',
    summary: 'Get when the caller made their calendar link, if they have one.',
    output: object({ createdAt: nullable(instant) }),
  },
  createCalendarLink: {
    method: 'POST',
    path: '/profile/calendar-link',
    access: 'member',
    summary: "Make a private link to the caller's shifts. Any earlier link stops working.",
    output: object({ url: opaqueString }),
  },
  revokeCalendarLink: {
    method: 'DELETE',
    path: '/profile/calendar-link',
    access: 'member',
    summary: "End the caller's calendar link.",
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/calendar/{token}/shifts.ics',
    access: 'public',
    summary: "Get a guard's shifts as iCalendar. The link is the only credential.",
    isDownload: true,
  },
});
