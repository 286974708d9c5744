export { default } from '@/screens/swaps/OfferFormScreen';
