import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property, Stay } from '../../api/generated';
import { Hint } from '../../components/Hint';
import { RequestError } from '../../components/RequestError';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { DateRange } from '../../lib/dates';
import { getSelectionRestriction } from '../../lib/selectionRestriction';
import { spacing } from '../../theme';
import { ActionTile } from './ActionTile';
import { useSelectionMutation, type SelectionAction } from './useSelectionMutation';

interface SelectionActionsProps {
  property: Property;
  range: DateRange;
  onStayPress: (stay: Stay) => void;
  onClose: () => void;
}

export function SelectionActions({
  property,
  range,
  onStayPress,
  onClose,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {
    mutate,
    error,
    isPending,
    variables: lastAction,
  } = useSelectionMutation(property.id, range, onStayPress);
  const restriction = isOnline ? getSelectionRestriction(range, property) : 'offline';

  function runAction(action: SelectionAction): void {
    mutate(action, { onSuccess: () => onClose() });
  }

  function openBookingForm(): void {
    navigation.navigate('NewStay', { propertyId: property.id, ...range });
    onClose();
  }

  return (
    <>
      {restriction && (
        <Hint>
          {t(`calendar.restriction.${restriction}`, {
            date: formatDate(property.bookingWindowEndDate, 'longDate'),
          })}
        </Hint>
      )}
      <RequestError error={error} onRetry={lastAction && (() => runAction(lastAction))} />
      <View style={styles.tiles}>
        <ActionTile
          primary
          icon="bed-outline"
          label={t('calendar.book')}
          disabled={isPending || !!restriction}
          onPress={openBookingForm}
        />
        <ActionTile
          icon="ban-outline"
          label={t('calendar.block')}
          loading={isPending && lastAction === 'block'}
          disabled={isPending || (!!restriction && restriction !== 'blockOnly')}
          onPress={() => runAction('block')}
        />
        <ActionTile
          icon="checkmark-circle-outline"
          label={t('calendar.markAvailable')}
          loading={isPending && lastAction === 'markAvailable'}
          disabled={isPending || !isOnline}
          onPress={() => runAction('markAvailable')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.sm } });
