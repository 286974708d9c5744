import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="small" tone="danger" role="alert">
      {message}
    </AppText>
  );
}
