export { RequestTimeOffScreen as default } from '@/features/time-off/own-time-off-screens';
