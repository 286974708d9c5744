export { default } from '@/screens/swaps/OfferScreen';
