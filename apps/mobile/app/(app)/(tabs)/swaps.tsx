export { default } from '@/screens/swaps/SwapsScreen';
