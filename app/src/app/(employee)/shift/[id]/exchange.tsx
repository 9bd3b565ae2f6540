export { ExchangeScreen as default } from '@/features/offers/employee/exchange-screen';
