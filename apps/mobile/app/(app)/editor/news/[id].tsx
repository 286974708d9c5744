export { default } from '@/screens/editor/EditNewsScreen';
