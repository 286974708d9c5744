export { default } from '@/screens/editor/NewNewsScreen';
