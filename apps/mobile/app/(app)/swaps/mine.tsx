export { default } from '@/screens/swaps/MyOfferScreen';
