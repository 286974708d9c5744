export { default } from '@/screens/rides/RouteScreen';
