import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { findInviteToken } from '../lib/deepLinks';
import { InviteLinkContext, type InviteLinkStore } from './inviteLink';

/** Holds the token of an opened invite link across sign-in, which replaces the navigator. */
export function InviteLinkProvider({ children }: PropsWithChildren): ReactElement {
  const [token, setToken] = useState<string | null>(null);

  useIncomingLinks((url) => {
    const linkToken = findInviteToken(url);
    if (linkToken) setToken(linkToken);
  });

  const store = useMemo<InviteLinkStore>(
    () => ({ token, clearToken: () => setToken(null) }),
    [token],
  );
  return <InviteLinkContext value={store}>{children}</InviteLinkContext>;
}
