import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '@trayecto/domain/bulletins/call';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { EditorActions } from '@/components/editor/EditorActions';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';
import { useReadMarks } from '@/hooks/useReadMarks';
import { isCall } from '@/utils/bulletins';
import { Badges } from './Badges';
import { SourceLink } from './SourceLink';

/** BOJA's titles run to a paragraph, which as a title would fill the screen. */
const LONG_TITLE = 100;

interface BulletinDetailProps {
  item: Call | NewsItem;
  byline: string;
  text: string;
  /** Rows above the source. */
  children?: ReactNode;
}

export function BulletinDetail({
  item,
  byline,
  text,
  children,
}: BulletinDetailProps): ReactElement {
  const { t } = useTranslation();
  const { isEditor } = useProfile();
  const { markRead } = useReadMarks();
  useEffect(() => markRead([item.id]), [markRead, item.id]);
  const kind = isCall(item) ? 'calls' : 'news';
  return (
    <Screen
      title={t(`bulletins.${kind}.one`)}
      footer={isEditor && <EditorActions kind={kind} item={item} />}
    >
      <Column gap="sm">
        <AppText
          variant={item.title.length > LONG_TITLE ? 'strong' : 'title'}
          role="heading"
          selectable
        >
          {item.title}
        </AppText>
        <AppText variant="small" tone="muted">
          {byline}
        </AppText>
        <Badges item={item} />
      </Column>
      <Card>
        {children}
        <SourceLink sourceRef={item.sourceRef} />
      </Card>
      {text ? <AppText selectable>{text}</AppText> : null}
      <IndependenceNotice />
    </Screen>
  );
}
