export { default } from '@/screens/career/ExplanationScreen';
