import type { ReactElement } from 'react';
import { BulletinFrame } from '@/components/bulletins/BulletinFrame';
import { NewsForm } from '@/components/editor/NewsForm';

export default function EditNewsScreen(): ReactElement {
  return (
    <BulletinFrame kind="news" isForEditing>
      {saved => <NewsForm saved={saved} />}
    </BulletinFrame>
  );
}
