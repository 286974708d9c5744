import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { FeedbackHost } from '@/components/shell/FeedbackHost';
import { Themed } from '@/components/shell/Themed';
import { ACCOUNT_KEY } from '@/services/queryCache';
import { useSession } from '@/services/session';
import { ACCOUNT, SESSION } from './account';

/** The providers of a signed-in teacher, without a navigator. */
export function signedInWrapper(account = ACCOUNT) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
  client.setQueryData(ACCOUNT_KEY, account);
  useSession.setState({ isRestored: true, session: SESSION });
  return function Providers({ children }) {
    return (
      <QueryClientProvider client={client}>
        <Themed>
          {children}
          <FeedbackHost />
        </Themed>
      </QueryClientProvider>
    );
  };
}

export const renderSignedIn = (element, account = ACCOUNT) =>
  render(element, { wrapper: signedInWrapper(account) });
