import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Property } from '../../api/generated';
import { FeedResetBanner } from '../../components/FeedResetBanner';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import { PillButton, PillGroup } from './Pill';

/** Without `property` it renders only the back button. */
export const CalendarToolbar = memo(function CalendarToolbar({
  property,
}: {
  property?: Property;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const params = property && { propertyId: property.id };
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.pills}>
        <PillButton
          icon="chevron-back"
          label={property?.name ?? t('common.back')}
          accessibilityHint={t('calendar.backHint')}
          onPress={() => navigation.popTo('PropertyList')}
        />
        {params && (
          <PillGroup>
            <IconButton
              icon="people-outline"
              label={t('members.title')}
              onPress={() => navigation.navigate('Members', params)}
            />
            <IconButton
              icon="share-outline"
              label={t('sharing.title')}
              onPress={() => navigation.navigate('Sharing', params)}
            />
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings', params)}
            />
          </PillGroup>
        )}
      </View>
      <OfflineBanner />
      {property && <FeedResetBanner property={property} withAction />}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  pills: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
