export { default } from '@/screens/bulletins/NewsItemScreen';
