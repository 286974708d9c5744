export { default } from '@/screens/bulletins/CallsScreen';
