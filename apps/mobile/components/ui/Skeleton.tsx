import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius } from '@/theme/tokens';
import { Card } from './Card';
import { Column } from './Layout';
import { Shimmer } from './Shimmer';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
}: SkeletonProps): ReactElement {
  const { raised, divider } = usePalette();
  return (
    <Shimmer
      shimmerColors={[raised, divider, raised]}
      style={[styles.bar, { width, height }]}
    />
  );
}

/** Stands for a title and two lines, inside a card. */
export function LinesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="60%" height={22} />
      <Skeleton />
      <Skeleton width="40%" />
    </Column>
  );
}

export function CardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <LinesSkeleton />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.control } });
