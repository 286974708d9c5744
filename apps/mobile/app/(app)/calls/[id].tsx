export { default } from '@/screens/bulletins/CallScreen';
