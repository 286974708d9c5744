export { default } from '@/screens/moderation/ReportsScreen';
