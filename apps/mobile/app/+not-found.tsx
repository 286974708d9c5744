export { default } from '@/screens/more/NotFoundScreen';
