export { default } from '@/screens/editor/EditCallScreen';
