import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { onSessionRejected, setSessionToken } from '../api/client';
import type { Session, User } from '../api/generated';
import { changeLanguage } from '../i18n/i18n';
import { subscribeToForeground } from '../lib/appState';
import { deleteAccountData } from '../offline/accountStorage';
import { useGateways } from './gateways';
import { SessionContext, type SessionStore } from './session';
import { scheduleRevocation } from './sessionRevocation';
import { deleteSession, loadSession, saveSession, saveUser } from './sessionStorage';

/** Renders nothing until the stored session has been read, which needs no network. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { photoCache, revocationStorage, tokenStorage } = useGateways();
  const [isRestored, setIsRestored] = useState(false);
  // Undefined while the stored session is unread or unreadable, which must not delete any data.
  const [user, setUser] = useState<User | null>();
  const [hasExpired, setHasExpired] = useState(false);

  const applySession = useCallback((session: Session | null) => {
    setSessionToken(session?.token);
    if (session) changeLanguage(session.user.locale);
    setUser(session?.user ?? null);
  }, []);

  const store = useMemo<SessionStore>(
    () => ({
      user: user ?? null,
      hasExpired,
      startSession: async (session) => {
        await saveSession(tokenStorage, session);
        setHasExpired(false);
        applySession(session);
      },
      updateUser: async (updatedUser) => {
        changeLanguage(updatedUser.locale);
        setUser((currentUser) => (currentUser?.id === updatedUser.id ? updatedUser : currentUser));
        await saveUser(updatedUser);
      },
      endSession: async () => {
        applySession(null);
        await deleteSession(tokenStorage);
      },
      deferRevocation: async () => {
        const token = await tokenStorage.getToken();
        if (token) await revocationStorage.setToken(token);
      },
    }),
    [user, hasExpired, revocationStorage, tokenStorage, applySession],
  );

  useEffect(() => {
    if (user !== undefined) return;
    function restoreSession(): void {
      loadSession(tokenStorage)
        .then(applySession)
        .catch((error: unknown) => console.warn('The stored session is unreadable', error))
        .finally(() => setIsRestored(true));
    }

    restoreSession();
    // iOS can launch the app in the background while the keychain is locked.
    return subscribeToForeground(restoreSession);
  }, [user, tokenStorage, applySession]);

  useEffect(
    () =>
      onSessionRejected(() => {
        setHasExpired(true);
        void store.endSession();
      }),
    [store],
  );

  useEffect(() => scheduleRevocation(revocationStorage), [revocationStorage]);

  // An effect runs after the signed-in tree has unmounted, so nothing writes the data again.
  useEffect(() => {
    if (user !== null) return;
    deleteAccountData(photoCache).catch((error: unknown) =>
      console.warn('Deleting the cached account data failed', error),
    );
  }, [user, photoCache]);

  return isRestored ? <SessionContext value={store}>{children}</SessionContext> : null;
}
