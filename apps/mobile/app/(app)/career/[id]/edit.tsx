export { default } from '@/screens/career/EditRecordScreen';
