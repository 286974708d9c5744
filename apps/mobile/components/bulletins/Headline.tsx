import type { ReactElement } from 'react';
import type { Call } from '@trayecto/domain/bulletins/call';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useReadMarks } from '@/hooks/useReadMarks';
import { bylineOf } from '@/utils/bulletins';
import { Badges } from './Badges';

/** A call or a news item as a list shows it. */
export function Headline({ item }: { item: Call | NewsItem }): ReactElement {
  const { isUnread } = useReadMarks();
  return (
    <Column gap="xs">
      <AppText variant="strong" numberOfLines={5}>
        {item.title}
      </AppText>
      <AppText variant="small" tone="muted">
        {bylineOf(item)}
      </AppText>
      <Badges item={item} isUnread={isUnread(item)} />
    </Column>
  );
}
