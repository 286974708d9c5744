export { default } from '@/screens/rides/RouteFormScreen';
