export { default } from '@/screens/rides/RideSearchScreen';
