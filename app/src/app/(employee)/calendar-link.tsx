export { CalendarLinkScreen as default } from '@/features/calendar/calendar-link-screen';
