import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { RequestError } from '../../components/RequestError';
import { Text } from '../../components/Text';
import { useIsPushAvailable, usePushPermission, useSetPushEnabled } from '../../hooks/push';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePushOfferDismissal } from '../../hooks/usePushOfferDismissal';
import { spacing } from '../../theme';

/** Offers notifications for `property` until the user has answered once on this device. */
export function PushOffer({ property }: { property: Property }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPushAvailable = useIsPushAvailable();
  const permission = usePushPermission();
  const update = useSetPushEnabled(property);
  const { isDismissed, dismissOffer } = usePushOfferDismissal(property.id);

  const canEnable =
    permission === 'undetermined' || (permission === 'granted' && !property.pushEnabled);
  const isRelevant = isPushAvailable && isOnline && canEnable;
  if (isDismissed || (update.isIdle && !isRelevant)) return null;

  return (
    <Card padded>
      <View style={styles.header}>
        <IconDisc icon="notifications-outline" />
        <View style={styles.labels}>
          <Text role="heading" weight="semibold">
            {t('push.offer.title')}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t('push.offer.message', { property: property.name })}
          </Text>
        </View>
      </View>
      <RequestError error={update.error} />
      <ButtonRow>
        <Button variant="secondary" label={t('push.offer.dismiss')} onPress={dismissOffer} />
        <Button
          label={t('push.offer.accept')}
          loading={update.isPending}
          disabled={!isOnline}
          onPress={() => update.mutate(true)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
