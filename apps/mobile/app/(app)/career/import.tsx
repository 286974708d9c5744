export { default } from '@/screens/career/ImportScreen';
