export { default } from '@/screens/rides/MyRoutesScreen';
