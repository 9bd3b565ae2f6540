export { OfferScreen as default } from '@/features/offers/employee/offer-screen';
