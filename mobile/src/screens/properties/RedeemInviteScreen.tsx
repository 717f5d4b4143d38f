import type { ReactElement } from 'react';
import type { AppScreenProps } from '../../navigation/routes';
import { InviteLinkProgress } from './InviteLinkProgress';
import { InviteTokenForm } from './InviteTokenForm';

export function RedeemInviteScreen({ route }: AppScreenProps<'RedeemInvite'>): ReactElement {
  const token = route.params?.token;
  return token ? <InviteLinkProgress key={token} token={token} /> : <InviteTokenForm />;
}
