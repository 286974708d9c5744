import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useExportCareer } from '@/hooks/useCareer';
import { AddWays } from './AddWays';

export function CareerActions(): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const exporting = useExportCareer();
  const close = (): void => setAdding(false);
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('career.export')}
        onPress={() => exporting.run()}
        disabled={exporting.isPending}
        needsNetwork
      />
      <IconButton
        icon="sync"
        label={t('career.sync.title')}
        onPress={() => router.push('/career/sync')}
      />
      <IconButton
        icon="plus-circle"
        tone="accent"
        label={t('career.add.title')}
        onPress={() => setAdding(true)}
      />
      <Sheet title={t('career.add.title')} isOpen={isAdding} onClose={close}>
        <AddWays onChoose={close} />
      </Sheet>
    </>
  );
}
