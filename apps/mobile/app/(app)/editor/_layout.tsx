export { default } from '@/components/editor/EditorLayout';
