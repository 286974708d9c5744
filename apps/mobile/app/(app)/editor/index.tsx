export { default } from '@/screens/editor/EditorScreen';
