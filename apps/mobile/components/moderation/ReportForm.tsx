import {
  reportInputSchema,
  type ReportTarget,
} from '@trayecto/domain/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/fields/FieldError';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';
import { useFileReport } from '@/hooks/useReports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';

const COMMON_REASONS = ['abuse', 'spam', 'false', 'money'] as const;

interface ReportFormProps {
  target: ReportTarget;
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const report = useFileReport();
  const form = useSchemaForm(reportInputSchema, { ...target, reason: '' });
  const reason = form.field('reason');
  const options = COMMON_REASONS.map(key => {
    const label = t(`moderation.reasons.${key}`);
    return { label, value: label as string };
  });
  const picked = options.find(({ value }) => reason.value.startsWith(value));
  const ownWords = reason.value
    .slice(picked?.value.length)
    .replace(/^[.\s]+/, '');

  const send = form.handle(async input => {
    await report.submit(input);
    toast(t('moderation.reported'));
    onSent();
  });

  return (
    <Column gap="md">
      <Pills
        wrap
        label={t('moderation.commonReasons')}
        options={options}
        value={picked?.value}
        onChange={value =>
          reason.onChange([value, ownWords].filter(Boolean).join('. '))
        }
      />
      <TextField
        label={t('moderation.reason')}
        hint={t('moderation.reportPrivacy')}
        {...reason}
      />
      <FieldError message={form.error} />
      <Button
        label={t('moderation.sendReport')}
        onPress={send}
        loading={form.isSubmitting}
        needsNetwork
      />
    </Column>
  );
}
