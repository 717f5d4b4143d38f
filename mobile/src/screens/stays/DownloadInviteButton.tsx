import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property, Stay } from '../../api/generated';
import { Button } from '../../components/Button';
import { getInviteFileName, serializeInvite } from '../../lib/calendarInvite';
import { getPublicStayLabel } from '../../lib/stayLabels';
import { useGateways } from '../../store/gateways';
import { useToast } from '../../store/toast';

interface DownloadInviteButtonProps {
  stay: Stay;
  property: Property;
}

export function DownloadInviteButton({ stay, property }: DownloadInviteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useGateways();
  const { showError } = useToast();
  // Android rejects a second request while the share sheet is opening.
  const [isSharing, setIsSharing] = useState(false);

  function shareInvite(): void {
    const content = serializeInvite({
      stay,
      summary: t('sharing.invite.summary', {
        property: property.name,
        stay: getPublicStayLabel(stay, t),
      }),
      location: property.address ?? property.name,
      createdAt: new Date(),
    });
    setIsSharing(true);
    share
      .shareCalendarFile({ fileName: getInviteFileName(property.name, stay.startDate), content })
      .catch(() => showError(t('sharing.invite.failed')))
      .finally(() => setIsSharing(false));
  }

  return (
    <Button
      icon="download-outline"
      label={t('sharing.invite.download')}
      loading={isSharing}
      onPress={shareInvite}
    />
  );
}
