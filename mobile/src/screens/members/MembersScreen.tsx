import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/HeaderButton';
import { Hint } from '../../components/Hint';
import { LeavePropertySection } from '../../components/LeavePropertySection';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useMembersQuery } from '../../hooks/members';
import { usePropertyQuery, useRefetchProperty } from '../../hooks/properties';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { AppScreenProps } from '../../navigation/routes';
import { FirstInvitePrompt } from './FirstInvitePrompt';
import { InviteSections } from './InviteSections';
import { MemberList } from './MemberList';

export function MembersScreen({ navigation, route }: AppScreenProps<'Members'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const propertyQuery = usePropertyQuery(propertyId);
  const membersQuery = useMembersQuery(propertyId);
  const refetchProperty = useRefetchProperty(propertyId);
  useRefetchOnFocus(refetchProperty);

  const property = propertyQuery.data;
  const members = membersQuery.data;
  const canManageMembers = !!property?.permissions.includes('manageMembers');

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        canManageMembers ? (
          <HeaderButton
            icon="add"
            variant="accent"
            label={t('members.inviteTitle')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('InviteMember', { propertyId })}
          />
        ) : null,
    });
  }, [navigation, t, canManageMembers, isOnline, propertyId]);

  if (!property || !members) {
    return (
      <Screen onRefresh={refetchProperty}>
        <QueryFallback query={property ? membersQuery : propertyQuery} />
      </Screen>
    );
  }

  const hasOtherMembers = members.length > 1;
  return (
    <Screen onRefresh={refetchProperty}>
      <MemberList property={property} members={members} />
      {canManageMembers && (
        <InviteSections
          propertyId={propertyId}
          emptyState={!hasOtherMembers && <FirstInvitePrompt property={property} />}
        />
      )}
      <Hint>{t(canManageMembers ? 'members.rolesHint' : 'members.readOnlyHint')}</Hint>
      {hasOtherMembers && <LeavePropertySection property={property} />}
    </Screen>
  );
}
