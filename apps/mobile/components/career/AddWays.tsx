import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';

const WAYS = {
  sync: { icon: 'sync', href: '/career/sync' },
  import: { icon: 'file-upload-outline', href: '/career/import' },
  manual: { icon: 'pencil-plus-outline', href: '/career/new' },
} as const;

interface AddWaysProps {
  title?: string;
  ways?: (keyof typeof WAYS)[];
  onChoose?: () => void;
}

/** The ways in which records get into a history. */
export function AddWays({
  title,
  ways = ['sync', 'import', 'manual'],
  onChoose,
}: AddWaysProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InsetGroup title={title}>
      {ways.map(way => (
        <ListRow
          key={way}
          icon={WAYS[way].icon}
          title={t(`career.add.${way}`)}
          description={t(`career.add.${way}Hint`)}
          onPress={() => {
            onChoose?.();
            router.push(WAYS[way].href);
          }}
        />
      ))}
    </InsetGroup>
  );
}
