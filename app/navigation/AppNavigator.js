import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { DialogProvider } from '../components/contexts/DialogContext';
import { RealtimeProvider } from '../components/contexts/RealtimeContext';
import { useAccount } from '../components/contexts/SessionContext';
import { CrashBoundary } from '../components/CrashBoundary';
import { Screen } from '../components/Screen';
import { createQueryClient, persistOptionsFor } from '../services/queryCache';
import { authScreens } from '../views/auth/screens';
import { MemberNavigator } from './MemberNavigator';
import { ScreenStack } from './ScreenStack';
import { useIncomingLink } from './useIncomingLink';

function SignedOut() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ScreenStack screens={authScreens} />
    </QueryClientProvider>
  );
}

/** Each sign-in gets its own cache, connection and dialogs, so that nothing of one account reaches the next. */
function SignedIn({ account, incomingLink }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistOptionsFor(account));
  // Writes are throttled, so a restored query can be recent and still lack the last change before the app was killed.
  const markRestoredQueriesStale = () => queryClient.invalidateQueries({ refetchType: 'none' });

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={markRestoredQueriesStale}
    >
      <RealtimeProvider>
        <DialogProvider>
          <MemberNavigator isNew={account.isNew} incomingLink={incomingLink} />
        </DialogProvider>
      </RealtimeProvider>
    </PersistQueryClientProvider>
  );
}

export function AppNavigator() {
  const account = useAccount();
  // Held here, so that a link opened while signed out is still waiting after signing in.
  const incomingLink = useIncomingLink();

  if (account === undefined) return <Screen />;
  return (
    <CrashBoundary>
      {account ? <SignedIn key={account.memberId} account={account} incomingLink={incomingLink} /> : <SignedOut />}
    </CrashBoundary>
  );
}
