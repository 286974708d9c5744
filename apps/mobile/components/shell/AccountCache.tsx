import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createQueryCache } from '@/services/queryCache';

interface AccountCacheProps {
  uid: string | null;
  children: ReactNode;
}

/** Keyed by account, so that nothing in memory outlives a sign-out. */
export function AccountCache({
  uid,
  children,
}: AccountCacheProps): ReactElement {
  const [cache] = useState(() => createQueryCache(uid));
  return (
    <PersistQueryClientProvider {...cache}>
      {children}
    </PersistQueryClientProvider>
  );
}
