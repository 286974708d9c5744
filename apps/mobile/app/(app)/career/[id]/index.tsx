export { default } from '@/screens/career/RecordScreen';
