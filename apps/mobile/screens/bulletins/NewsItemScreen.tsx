import type { ReactElement } from 'react';
import { BulletinDetail } from '@/components/bulletins/BulletinDetail';
import { BulletinFrame } from '@/components/bulletins/BulletinFrame';
import { bylineOf } from '@/utils/bulletins';

export default function NewsItemScreen(): ReactElement {
  return (
    <BulletinFrame kind="news">
      {item => (
        <BulletinDetail item={item} byline={bylineOf(item)} text={item.body} />
      )}
    </BulletinFrame>
  );
}
