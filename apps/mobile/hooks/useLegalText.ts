import { useQuery } from '@tanstack/react-query';
import { legalText } from '@trayecto/domain/legal/legalText';
import type { LegalText } from '@trayecto/domain/legal/schemas';
import { api } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/queryCache';

export const LEGAL_KEY = ['legal'];

const BUNDLED = legalText(null);

/**
 * The server's text, which is the one that gets accepted. Until it has been
 * fetched once, the text that this build came with.
 */
export function useLegalText(): LegalText {
  const { data } = useQuery({
    queryKey: LEGAL_KEY,
    queryFn: () => api.get<LegalText>('/disclaimer'),
    ...KEPT_OFFLINE,
  });
  return data ?? BUNDLED;
}
