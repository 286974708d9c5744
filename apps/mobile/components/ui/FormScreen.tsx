import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/fields/FieldError';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { FormStatus } from '@/hooks/useSchemaForm';
import { Button } from './Button';
import { Screen, type ScreenProps } from './Screen';
import { SubmitCount } from './Scroller';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
  onSubmit: () => void;
}

/** A screen of fields, whose button and failure stay in view. */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  ...screen
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  useLeaveGuard(form.hasUnsavedInput && screen.kind !== 'first');
  return (
    <SubmitCount value={form.submitCount}>
      <Screen
        {...screen}
        footer={
          <>
            <FieldError
              message={
                form.hasFieldErrors ? t('common.checkFields') : form.error
              }
            />
            <Button
              label={submitLabel ?? t('common.save')}
              onPress={onSubmit}
              loading={form.isSubmitting}
              needsNetwork
            />
          </>
        }
      />
    </SubmitCount>
  );
}
