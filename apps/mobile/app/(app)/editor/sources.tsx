export { default } from '@/screens/editor/SourcesScreen';
