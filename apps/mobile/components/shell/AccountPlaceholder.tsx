import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { useSignOut } from '@/hooks/useAccountExits';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';

/** Signed in, but the account has never reached this device. */
export function AccountPlaceholder({
  query,
}: {
  query: UseQueryResult;
}): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isStuck = !useIsOnline() || query.isError;
  return (
    <Column
      fill
      style={[styles.page, { backgroundColor: usePalette().background }]}
    >
      <QueryPlaceholder query={query} />
      {isStuck && (
        <Button
          kind="text"
          label={t('account.signOut')}
          onPress={() => signOut.run()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', padding: space.lg },
});
