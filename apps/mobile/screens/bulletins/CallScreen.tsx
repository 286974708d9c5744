import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulletinDetail } from '@/components/bulletins/BulletinDetail';
import { BulletinFrame } from '@/components/bulletins/BulletinFrame';
import { DetailRow } from '@/components/ui/DetailRow';
import { audienceOf } from '@/utils/bulletins';
import { capitalise, formatDay, formatInstant } from '@/utils/format';

export default function CallScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <BulletinFrame kind="calls">
      {call => (
        <BulletinDetail
          item={call}
          byline={`${t(`bulletins.category.${call.category}`)} · ${audienceOf(call)}`}
          text={call.summary}
        >
          <DetailRow
            label={t('bulletins.publishedOn')}
            value={capitalise(formatDay(call.publishedOn, 'PPPP'))}
          />
          <DetailRow
            label={t('bulletins.deadline')}
            value={
              call.closesAt
                ? formatInstant(call.closesAt)
                : t('bulletins.noDeadline')
            }
          />
        </BulletinDetail>
      )}
    </BulletinFrame>
  );
}
