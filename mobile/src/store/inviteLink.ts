import { createContext, useContext } from 'react';

export interface InviteLinkStore {
  /** The token of an invite link that was opened and has not been handled yet. */
  token: string | null;
  clearToken: () => void;
}

export const InviteLinkContext = createContext<InviteLinkStore | null>(null);

export function useInviteLink(): InviteLinkStore {
  const inviteLink = useContext(InviteLinkContext);
  if (!inviteLink) throw new Error('useInviteLink requires an InviteLinkProvider ancestor');
  return inviteLink;
}
