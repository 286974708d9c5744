export { default } from '@/screens/career/CareerScreen';
