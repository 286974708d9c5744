export { default } from '@/screens/moderation/BlockedScreen';
