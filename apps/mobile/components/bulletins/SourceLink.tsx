import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExternalLink } from '@/components/ui/ExternalLink';

export function SourceLink({ sourceRef }: { sourceRef: string }): ReactElement {
  const { t } = useTranslation();
  const isLink = /^https?:\/\//i.test(sourceRef);
  return (
    <ExternalLink
      label={t(isLink ? 'bulletins.officialSource' : 'bulletins.source')}
      url={sourceRef}
    />
  );
}
