export { default } from '@/screens/career/SyncScreen';
