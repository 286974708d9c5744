export { default } from '@/screens/messages/ThreadScreen';
