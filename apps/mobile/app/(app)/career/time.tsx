export { default } from '@/screens/career/ServiceTimeScreen';
