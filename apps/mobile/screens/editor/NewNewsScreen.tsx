import type { ReactElement } from 'react';
import { NewsForm } from '@/components/editor/NewsForm';

export default function NewNewsScreen(): ReactElement {
  return <NewsForm />;
}
