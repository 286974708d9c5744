import type { ReactElement, ReactNode } from 'react';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCareer } from '@/hooks/useCareer';
import type { Career } from '@/utils/career';

interface CareerFrameProps {
  title: string;
  children: (career: Career) => ReactNode;
}

/** Stands in for a screen until the history that it needs has loaded. */
export function CareerFrame({
  title,
  children,
}: CareerFrameProps): ReactElement {
  const query = useCareer();
  if (query.data) return <>{children(query.data)}</>;
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
