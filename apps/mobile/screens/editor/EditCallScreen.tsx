import type { ReactElement } from 'react';
import { BulletinFrame } from '@/components/bulletins/BulletinFrame';
import { CallForm } from '@/components/editor/CallForm';

export default function EditCallScreen(): ReactElement {
  return (
    <BulletinFrame kind="calls" isForEditing>
      {saved => <CallForm saved={saved} />}
    </BulletinFrame>
  );
}
