export { default } from '@/screens/rides/MyBookingsScreen';
