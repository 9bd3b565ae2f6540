export { WishesScreen as default } from '@/features/preferences/wish-screens';
