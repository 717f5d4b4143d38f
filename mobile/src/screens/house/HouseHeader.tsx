import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Property } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { OverlayButton } from '../../components/OverlayButton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../store/palette';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const BAR_HEIGHT = 56;

/** Includes the status bar. */
export function useHouseHeaderHeight(): number {
  return useSafeAreaInsets().top + BAR_HEIGHT;
}

interface HouseHeaderProps {
  property?: Property;
  /** Transparent over the hero; otherwise an opaque bar with the property's name. */
  isOverHero: boolean;
}

export function HouseHeader({ property, isOverHero }: HouseHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const height = useHouseHeaderHeight();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const BackButton = isOverHero ? OverlayButton : IconButton;

  return (
    <View
      style={[
        styles.header,
        isOverHero ? styles.transparent : styles.opaque,
        { height, paddingTop: height - BAR_HEIGHT },
      ]}
    >
      {isOverHero && isFocused && <StatusBar style="light" />}
      <BackButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isOverHero && property?.permissions.includes('editHouseInfo') && (
        <OverlayButton
          label={t('house.edit.photos')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('EditPhotos', { propertyId: property.id })}
        />
      )}
      {!isOverHero && (
        <Text variant="header" align="center" numberOfLines={1} style={styles.title}>
          {property?.name}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  transparent: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
}));
