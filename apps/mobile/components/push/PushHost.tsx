import type { ReactElement } from 'react';
import { usePushDelivery } from '@/hooks/usePushDelivery';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { NoticeBar } from './NoticeBar';

/** Apart from the navigator, which then is not redrawn on every change of path. */
export function PushHost(): ReactElement {
  usePushRegistration();
  usePushDelivery();
  return <NoticeBar />;
}
