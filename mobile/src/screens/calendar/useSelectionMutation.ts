import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../../api/generated';
import { useCreateStay, useMarkAvailable } from '../../hooks/stayMutations';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorToastAfterUnmount } from '../../hooks/useErrorToastAfterUnmount';
import { useFormatter } from '../../hooks/useFormatter';
import { countNights, type DateRange } from '../../lib/dates';
import { getStayLabel } from '../../lib/stayLabels';
import { useToast } from '../../store/toast';

export type SelectionAction = 'block' | 'markAvailable';

/** Blocks or unblocks `range`. Remount the caller for another range, which needs its own stay id. */
export function useSelectionMutation(
  propertyId: string,
  range: DateRange,
  openStay: (stay: Stay) => void,
): UseMutationResult<void, Error, SelectionAction> {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const toast = useToast();
  const showErrorAfterUnmount = useErrorToastAfterUnmount();
  const requestConfirmation = useConfirmation();
  const creation = useCreateStay();
  const marking = useMarkAvailable();
  const [blockId] = useState(() => randomUUID());

  async function blockNights(): Promise<void> {
    await creation.mutateAsync({ id: blockId, propertyId, kind: 'blocked', ...range });
    toast.showSuccess(t('calendar.blocked', { count: countNights(range) }));
  }

  async function markAvailable(): Promise<void> {
    const { bookedStays } = await marking.mutateAsync({ propertyId, ...range });
    const [bookedStay] = bookedStays;
    if (!bookedStay)
      return toast.showSuccess(t('calendar.markedAvailable', { count: countNights(range) }));
    const isConfirmed = await requestConfirmation({
      title: t('calendar.stillBooked.title', { count: bookedStays.length }),
      message: t('calendar.stillBooked.message', {
        stay: getStayLabel(bookedStay, t),
        dates: formatDateRange(bookedStay),
      }),
      confirmLabel: t('calendar.stillBooked.open'),
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) openStay(bookedStay);
  }

  return useMutation({
    mutationFn: (action) => (action === 'block' ? blockNights() : markAvailable()),
    onError: showErrorAfterUnmount,
  });
}
