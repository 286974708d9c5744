export { default } from '@/screens/messages/ConversationsScreen';
