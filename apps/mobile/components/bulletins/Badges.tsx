import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '@trayecto/domain/bulletins/call';
import { isClosed } from '@trayecto/domain/bulletins/callRules';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useNow } from '@/hooks/useToday';
import { isCall } from '@/utils/bulletins';
import { formatInstant } from '@/utils/format';

function DeadlineBadge({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (!call.closesAt) return null;
  if (isClosed(call, now))
    return (
      <Badge icon="lock-outline" tone="muted" label={t('bulletins.closed')} />
    );
  return (
    <Badge
      icon="clock-outline"
      tone="warning"
      label={t('bulletins.openUntil', { when: formatInstant(call.closesAt) })}
    />
  );
}

interface BadgesProps {
  item: Call | NewsItem;
  isUnread?: boolean;
}

export function Badges({ item, isUnread }: BadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const call = isCall(item) ? item : undefined;
  if (!isUnread && !call?.isTueThu && !call?.closesAt) return null;
  return (
    <Row wrap gap="xs">
      {isUnread && <Badge icon="circle-medium" label={t('bulletins.unread')} />}
      {call?.isTueThu && (
        <Badge icon="calendar-star" tone="info" label={t('bulletins.tueThu')} />
      )}
      {call && <DeadlineBadge call={call} />}
    </Row>
  );
}
