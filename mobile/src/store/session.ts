import { createContext, useContext } from 'react';
import type { Session, User } from '../api/generated';

export interface SessionStore {
  user: User | null;
  /** True when the server ended the session, until the next sign-in. */
  hasExpired: boolean;
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Deletes the session and its cached data on this device. Revoking it on the server is the caller's job. */
  endSession: () => Promise<void>;
  /** Revokes the session once the server is reachable. Call it before `endSession`. */
  deferRevocation: () => Promise<void>;
}

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession(): SessionStore {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
