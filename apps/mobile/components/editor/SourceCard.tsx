import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceStatus } from '@trayecto/domain/bulletins/source';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { formatInstant } from '@/utils/format';

const TONES = {
  off: 'muted',
  waiting: 'info',
  ok: 'success',
  down: 'danger',
  changed: 'warning',
} as const;

export function SourceCard({ source }: { source: SourceStatus }): ReactElement {
  const { t } = useTranslation();
  const { kind, address, lastCheck } = source;
  const state = lastCheck?.outcome ?? (address ? 'waiting' : 'off');
  const instants = {
    checkedAt: lastCheck?.checkedAt,
    lastOkAt: state === 'ok' ? null : lastCheck?.lastOkAt,
    lastAddedAt: lastCheck?.lastAddedAt,
  };
  return (
    <Card title={t(`editor.sources.kind.${kind}`)}>
      {address ? (
        <AppText variant="caption" tone="muted" selectable>
          {address}
        </AppText>
      ) : null}
      <Block tone={TONES[state]} title={t(`editor.sources.state.${state}`)}>
        {t(`editor.sources.hint.${state}`, {
          found: lastCheck?.found ?? 0,
          added: lastCheck?.added ?? 0,
        })}
      </Block>
      {(['checkedAt', 'lastOkAt', 'lastAddedAt'] as const).map(name => (
        <DetailRow
          key={name}
          label={t(`editor.sources.${name}`)}
          value={instants[name] && formatInstant(instants[name])}
        />
      ))}
    </Card>
  );
}
