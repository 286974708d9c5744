import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { specialtyName } from '@trayecto/domain/catalogue/bodies';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { firstName } from '@trayecto/domain/common/text';
import { HeroTotal } from '@/components/career/total/HeroTotal';
import { HeroMatches } from '@/components/swaps/HeroMatches';
import { AppText } from '@/components/ui/AppText';
import { EvenRow } from '@/components/ui/EvenRow';
import { Column } from '@/components/ui/Layout';
import { useProfile } from '@/hooks/useAccount';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';

export function HeroCard(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Column
      gap="lg"
      style={[styles.hero, { backgroundColor: usePalette().primary }]}
    >
      <Column gap="xs">
        <AppText variant="headline" tone="onPrimary" role="heading">
          {t('shell.greeting', { name: firstName(profile.displayName) })}
        </AppText>
        <AppText variant="small" tone="onPrimary">
          {[
            t(`account.status.${profile.status}`),
            specialtyName(profile.body, profile.specialty),
            provinceName(profile.province),
          ].join(' · ')}
        </AppText>
      </Column>
      <EvenRow>
        <HeroTotal />
        <HeroMatches />
      </EvenRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.lg, borderRadius: radius.hero },
});
