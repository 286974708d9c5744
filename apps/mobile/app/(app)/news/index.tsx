export { default } from '@/screens/bulletins/NewsScreen';
