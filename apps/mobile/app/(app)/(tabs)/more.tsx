export { default } from '@/screens/more/MenuScreen';
