import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { createQueryClient } from '../api/queryClient';
import { monitorConnectivity } from '../offline/connectivity';
import { persistQueries, restoreQueries } from '../offline/queryPersistence';
import { useSession } from './session';

/**
 * Holds the server state of one account, and renders its children once the stored copy is restored.
 * Give it the user's id as its `key`.
 */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useSession().user?.id;
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(!userId);

  // A layout effect, so that it runs before the children's first requests.
  useLayoutEffect(() => monitorConnectivity(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (userId) void restoreQueries(queryClient, userId).then(() => setIsRestored(true));
  }, [queryClient, userId]);

  useEffect(() => {
    if (!userId || !isRestored) return;
    return persistQueries(queryClient, userId);
  }, [queryClient, userId, isRestored]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
