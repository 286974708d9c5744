export { default } from '@/screens/legal/ConsentScreen';
