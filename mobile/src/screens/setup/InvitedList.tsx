import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useInvitesQuery } from '../../hooks/invites';

export function InvitedList({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const invites = useInvitesQuery(propertyId).data;
  if (!invites?.length) return null;
  return (
    <Section title={t('setup.invites.invited')}>
      <RowGroup>
        {invites.map(({ id, email, role, sentAt }) => (
          <ListRow
            key={id}
            leading={
              <IconDisc
                icon={sentAt ? 'checkmark' : 'alert'}
                tone={sentAt ? 'success' : 'danger'}
              />
            }
            title={email}
            subtitle={sentAt ? t(`common.roles.${role}`) : t('setup.invites.notSent')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
