import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Bulletin,
  BulletinKind,
  BulletinStatus,
} from '@trayecto/domain/bulletins/bulletin';
import type { CallInput } from '@trayecto/domain/bulletins/call';
import type { NewsInput } from '@trayecto/domain/bulletins/news';
import { SourceLink } from '@/components/bulletins/SourceLink';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSaveBulletin } from '@/hooks/useEditor';
import type { BoundField, FormStatus } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';

interface BulletinFormProps {
  kind: BulletinKind;
  /** Undefined for a new one. */
  saved: Bulletin | undefined;
  form: FormStatus & {
    handle(action: (input: CallInput | NewsInput) => Promise<void>): () => void;
  };
  title: BoundField<string>;
  sourceRef: BoundField<string>;
  status: BoundField<BulletinStatus | undefined>;
  /** The kind's own fields. */
  children: ReactNode;
  /** What publishing will do, under the status. */
  effect?: ReactNode;
}

const OUTCOMES = {
  draft: 'editor.form.saveDraft',
  published: 'editor.publish',
  corrected: 'editor.form.saveCorrection',
} as const;

/** The fields and the saving that calls and news share. */
export function BulletinForm({
  kind,
  saved,
  form,
  title,
  sourceRef,
  status,
  children,
  effect,
}: BulletinFormProps): ReactElement {
  const { t } = useTranslation();
  const save = useSaveBulletin(kind, saved?.id);
  const publishing = saved?.status === 'published' ? 'corrected' : 'published';
  const outcome = status.value === 'published' ? publishing : 'draft';
  return (
    <FormScreen
      title={t(`editor.${kind}.${saved ? 'edit' : 'write'}`)}
      form={form}
      submitLabel={t(OUTCOMES[outcome])}
      onSubmit={form.handle(async input => {
        // Sent only if changed, or it would undo what another editor has just done.
        const isSame = input.status === saved?.status;
        await save.submit(isSame ? { ...input, status: undefined } : input);
        toast(t(`editor.done.${outcome}`));
        goBack();
      })}
    >
      {saved && <SourceLink sourceRef={saved.sourceRef} />}
      <TextField label={t('editor.form.title')} multiline {...title} />
      {children}
      <TextField
        label={t('bulletins.source')}
        hint={t('editor.form.sourceHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...sourceRef}
      />
      <ChoiceField<BulletinStatus>
        label={t('editor.form.status')}
        options={[
          { value: 'draft', label: t('bulletins.draft') },
          { value: 'published', label: t('editor.form.published') },
        ]}
        {...status}
      />
      {status.value === 'published' && effect}
    </FormScreen>
  );
}
