import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { LinesSkeleton } from '@/components/ui/Skeleton';
import { useCareer } from '@/hooks/useCareer';
import { ReviewPrompt } from './total/ReviewPrompt';
import { TotalFigures } from './total/TotalFigures';

export function ServiceCard(): ReactElement {
  const { t } = useTranslation();
  const open = (): void => router.navigate('/career');
  return (
    <Card icon="chart-bar" title={t('career.time.title')} onPress={open}>
      <QueryView query={useCareer()} skeleton={<LinesSkeleton />}>
        {career =>
          career.recordCount === 0 ? (
            <>
              <AppText variant="small" tone="muted">
                {t('career.add.intro')}
              </AppText>
              <Button
                kind="outlined"
                icon="plus"
                label={t('career.add.title')}
                onPress={open}
              />
            </>
          ) : (
            <>
              <TotalFigures career={career} />
              <ReviewPrompt career={career} />
              <IndependenceNotice />
            </>
          )
        }
      </QueryView>
    </Card>
  );
}
