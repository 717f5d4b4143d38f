import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useGateways } from '../../store/gateways';
import { createStyles } from '../../store/palette';
import { useToast } from '../../store/toast';
import { radii, spacing } from '../../theme';

export function FeedLinkCard({ feedUrl }: { feedUrl: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { share } = useGateways();
  const { showSuccess, showError } = useToast();

  function showFailure(): void {
    showError(t('failures.unknown'));
  }

  function copyLink(): void {
    setStringAsync(feedUrl).then(() => showSuccess(t('sharing.link.copied')), showFailure);
  }

  function shareLink(): void {
    share.shareText(feedUrl).catch(showFailure);
  }

  return (
    <Card padded>
      <View style={styles.header}>
        <IconDisc icon="calendar-outline" size={44} />
        <View style={styles.labels}>
          <Text role="heading" weight="semibold">
            {t('sharing.link.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('sharing.link.privacy')}
          </Text>
        </View>
      </View>
      <View style={styles.link}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {feedUrl}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('sharing.link.copy')}
          onPress={copyLink}
        />
        <Button icon="share-outline" label={t('sharing.link.share')} onPress={shareLink} />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  link: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.background },
}));
