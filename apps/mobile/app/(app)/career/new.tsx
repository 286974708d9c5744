export { default } from '@/screens/career/NewRecordScreen';
