export { default } from '@/screens/career/ReviewScreen';
