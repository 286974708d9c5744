export { default } from '@/screens/editor/NewCallScreen';
