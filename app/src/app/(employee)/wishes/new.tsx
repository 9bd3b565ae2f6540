export { NewWishScreen as default } from '@/features/preferences/wish-screens';
