import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PropertySummary } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { useDismissNotice } from '../../hooks/notices';

export function JoinedBanner({ property }: { property: PropertySummary }): ReactElement | null {
  const { t } = useTranslation();
  const dismissal = useDismissNotice(property.id);
  if (!property.notices.includes('joined')) return null;
  return (
    <Banner icon="checkmark-circle" tone="success" onDismiss={() => dismissal.mutate('joined')}>
      {t(`properties.joined.${property.role}`, { name: property.name })}
    </Banner>
  );
}
