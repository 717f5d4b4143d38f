import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Property } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePropertyQuery } from '../../hooks/properties';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing, tones } from '../../theme';
import { HouseHeader, useHouseHeaderHeight } from './HouseHeader';
import { HouseHero } from './HouseHero';
import { HouseSection } from './HouseSection';
import { SECTION_ICONS, SECTION_NAMES, type HouseSectionName } from './houseSections';

/** Of the part below the status bar. */
const HERO_ASPECT_RATIO = 16 / 9;
const SHORTCUT_SECTION_NAMES = ['checkInNotes', 'checkOutNotes', 'emergencyContacts'] as const;

export function HouseInfoScreen({ route }: AppScreenProps<'HouseInfo'>): ReactElement {
  const headerHeight = useHouseHeaderHeight();
  const propertyQuery = usePropertyQuery(route.params.propertyId);
  useRefetchOnFocus(propertyQuery.refetch);

  if (propertyQuery.data) {
    return <HouseInfo property={propertyQuery.data} onRefresh={propertyQuery.refetch} />;
  }
  return (
    <View style={[styles.screen, { paddingTop: headerHeight }]}>
      <HouseHeader isOverHero={false} />
      <Screen>
        <QueryFallback query={propertyQuery} />
      </Screen>
    </View>
  );
}

interface HouseInfoProps {
  property: Property;
  onRefresh: () => Promise<unknown>;
}

function HouseInfo({ property, onRefresh }: HouseInfoProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useHouseHeaderHeight();
  const heroHeight = insets.top + Math.round(useWindowDimensions().width / HERO_ASPECT_RATIO);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef(new Map<HouseSectionName, number>());
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const bodyScrollOffset = heroHeight - headerHeight;

  function scrollToSection(name: HouseSectionName): void {
    const y = bodyScrollOffset + (sectionOffsetsRef.current.get(name) ?? 0) - spacing.xs;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <View style={styles.screen}>
      <HouseHeader property={property} isOverHero={isHeroVisible} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < bodyScrollOffset)
        }
      >
        {/* The key returns the hero to the cover when the photos change. */}
        <HouseHero
          key={property.photos.map(({ id }) => id).join()}
          property={property}
          height={heroHeight}
        />
        <View style={[styles.body, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.heading}>
            <Text selectable role="heading" variant="title">
              {property.name}
            </Text>
            <Shortcuts onSelect={scrollToSection} />
          </View>
          <OfflineBanner />
          {SECTION_NAMES.map((name) => (
            <HouseSection
              key={name}
              property={property}
              name={name}
              onLayout={({ nativeEvent }) =>
                sectionOffsetsRef.current.set(name, nativeEvent.layout.y)
              }
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function Shortcuts({ onSelect }: { onSelect: (name: HouseSectionName) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUT_SECTION_NAMES.map((name) => (
        <Chip
          key={name}
          stretch
          label={t(`house.shortcuts.${name}`)}
          icon={SECTION_ICONS[name].icon}
          iconColor={tones[SECTION_ICONS[name].tone].foreground}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { gap: spacing.lg, padding: spacing.lg },
  heading: { gap: spacing.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
