import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useBlocking, type NamedTeacher } from '@/hooks/useBlocks';

export function UnblockButton({
  teacher,
}: {
  teacher: NamedTeacher;
}): ReactElement {
  const { t } = useTranslation();
  const { unblock, isPending } = useBlocking(teacher);
  return (
    <Button
      kind="outlined"
      label={t('moderation.unblock')}
      onPress={unblock}
      loading={isPending}
      needsNetwork
    />
  );
}
