import {
  allowedVerdicts,
  type ReportCase,
  type Verdict,
} from '@trayecto/domain/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useDecideReport } from '@/hooks/useReports';
import { confirm, toast } from '@/services/feedback';
import { formatInstant } from '@/utils/format';

const isHarsh = (verdict: Verdict): verdict is 'removed' | 'suspended' =>
  verdict === 'removed' || verdict === 'suspended';

export function ReportCard({ report }: { report: ReportCase }): ReactElement {
  const { t } = useTranslation();
  const { run, isPending } = useDecideReport(report.id);
  const { status, reason, author } = report;
  const { name, reportCount } = author;

  async function decide(verdict: Verdict): Promise<void> {
    const isSure =
      !isHarsh(verdict) ||
      (await confirm({
        title: t(`moderation.verdicts.${verdict}.question`, { name }),
        message: t(`moderation.verdicts.${verdict}.effect`),
        confirmLabel: t(`moderation.verdicts.${verdict}.label`),
        destructive: true,
      }));
    if (isSure)
      run(verdict, () => toast(t(`moderation.verdicts.${verdict}.done`)));
  }

  return (
    <Card>
      <Column>
        <AppText variant="strong" role="heading">
          {t(`moderation.target.${report.targetType}`, { name })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatInstant(report.createdAt)}
        </AppText>
      </Column>
      {(status !== 'open' || reportCount > 1) && (
        <Row wrap>
          {status !== 'open' && (
            <Badge tone="muted" label={t(`moderation.status.${status}`)} />
          )}
          {reportCount > 1 && (
            <Badge
              tone="warning"
              label={t('moderation.reportCount', { count: reportCount })}
            />
          )}
        </Row>
      )}
      <Block tone="muted">{report.snapshot}</Block>
      <AppText variant="small">
        {reason
          ? t('moderation.reasonGiven', { reason })
          : t('moderation.reasonGone')}
      </AppText>
      <Column gap="sm">
        {allowedVerdicts(report).map(verdict => (
          <Button
            key={verdict}
            kind={isHarsh(verdict) ? 'danger' : 'outlined'}
            label={t(`moderation.verdicts.${verdict}.label`)}
            onPress={() => void decide(verdict)}
            disabled={isPending}
            needsNetwork
          />
        ))}
      </Column>
    </Card>
  );
}
