import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayAndTime, newsFormSchema } from '@trayecto/domain/bulletins/forms';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { BulletinForm } from './BulletinForm';

export function NewsForm({ saved }: { saved?: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const [openedAt] = useState(() => new Date().toISOString());
  const form = useSchemaForm(newsFormSchema, {
    title: '',
    body: '',
    sourceRef: '',
    status: 'draft',
    ...saved,
    published: dayAndTime(saved?.publishedAt ?? openedAt),
  });
  return (
    <BulletinForm
      kind="news"
      saved={saved}
      form={form}
      title={form.field('title')}
      sourceRef={form.field('sourceRef')}
      status={form.field('status')}
    >
      <TextField
        label={t('editor.form.body')}
        multiline
        {...form.field('body')}
      />
      <DateField
        label={t('bulletins.publishedOn')}
        {...form.field('published.day')}
      />
      <DateField
        mode="time"
        label={t('editor.form.publishedTime')}
        {...form.field('published.time')}
      />
    </BulletinForm>
  );
}
