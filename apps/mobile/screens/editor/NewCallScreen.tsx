import type { ReactElement } from 'react';
import { CallForm } from '@/components/editor/CallForm';

export default function NewCallScreen(): ReactElement {
  return <CallForm />;
}
