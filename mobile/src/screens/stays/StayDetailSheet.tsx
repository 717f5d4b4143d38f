import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '../../api/failure';
import type { Property } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { QueryFallback } from '../../components/QueryFallback';
import { SheetContent } from '../../components/SheetContent';
import { SheetHeader } from '../../components/SheetHeader';
import { SheetPanel } from '../../components/SheetPanel';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useStay } from '../../hooks/stays';
import { useBackButton } from '../../hooks/useBackButton';
import { StayActions } from './StayActions';
import { StaySummary } from './StaySummary';

interface StayDetailSheetProps {
  property: Property;
  stayId: string;
  onClose: () => void;
}

export function StayDetailSheet(props: StayDetailSheetProps): ReactElement {
  useBackButton(props.onClose);
  return (
    <SheetPanel backdrop onClose={props.onClose}>
      <SheetContent>
        <StayDetail {...props} />
      </SheetContent>
    </SheetPanel>
  );
}

function StayDetail({ property, stayId, onClose }: StayDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const { stay, query } = useStay(property.id, stayId);

  if (getErrorResponse(query.error)?.code === 'not_found') {
    return (
      <SheetHeader
        leading={<IconDisc icon="calendar-clear-outline" tone="neutral" size={52} />}
        title={t('stays.removed.title')}
        subtitle={t('stays.removed.message')}
        onClose={onClose}
      />
    );
  }
  if (stay) {
    return (
      <>
        <StaySummary stay={stay} onClose={onClose} />
        <StayActions stay={stay} property={property} onDeleted={onClose} />
      </>
    );
  }
  if (query.isPaused) {
    return (
      <SheetHeader
        leading={<IconDisc icon="cloud-offline-outline" tone="warning" size={52} />}
        title={t('stays.offline.title')}
        subtitle={t('stays.offline.message')}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <SheetHeader title={t('stays.detailTitle')} onClose={onClose} />
      <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />
    </>
  );
}
