import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EvenRow } from '@/components/ui/EvenRow';
import { Figure } from '@/components/ui/Figures';
import { InsetGroup } from '@/components/ui/InsetGroup';
import type { SyncReport } from '@/services/portalSync';
import { counted } from '@/utils/careerText';
import { formatCount } from '@/utils/format';
import { RecordLine } from '../RecordLine';
import { TALLIES } from './syncDigest';

const KINDS = ['updated', 'missing', 'returned', 'added'] as const;
const TONES = { added: 'accent', updated: 'info', missing: 'warning' } as const;

export function SyncTallies({ report }: { report: SyncReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EvenRow>
        {TALLIES.filter(tally => tally !== 'missing' || report.missing).map(
          tally => (
            <Figure
              key={tally}
              tone={TONES[tally]}
              value={formatCount(report[tally])}
              label={t(`career.sync.${tally}`, { count: report[tally] })}
            />
          )
        )}
      </EvenRow>
    </Card>
  );
}

interface SyncChangesProps {
  report: SyncReport;
  onOpen: (recordId: string) => void;
}

export function SyncChanges({
  report: { changes, added, updated, missing },
  onOpen,
}: SyncChangesProps): ReactElement {
  const { t } = useTranslation();
  const unlisted = added + updated + missing - changes.length;
  return (
    <>
      {KINDS.map(kind => {
        const listed = changes.filter(change => change.kind === kind);
        return (
          listed.length > 0 && (
            <InsetGroup key={kind} title={t(`career.sync.change.${kind}`)}>
              {listed.map(change => (
                <RecordLine
                  key={change.recordId}
                  record={change}
                  onPress={() => onOpen(change.recordId)}
                />
              ))}
            </InsetGroup>
          )
        );
      })}
      {changes.length > 0 && unlisted > 0 && (
        <AppText variant="small" tone="muted" center>
          {t('career.sync.unlisted', counted(unlisted))}
        </AppText>
      )}
    </>
  );
}
