import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';

export function FirstInvitePrompt({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <Card>
      <EmptyState
        icon="people-outline"
        title={t('members.empty.title')}
        message={t('members.empty.message', { property: property.name })}
      >
        <Button
          label={t('members.empty.action')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('InviteMember', { propertyId: property.id })}
        />
      </EmptyState>
    </Card>
  );
}
