import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../api/generated';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getHeatingLabel } from '../../lib/houseFacts';
import { spacing } from '../../theme';

interface KeyFact {
  icon: IconName;
  label: string;
  value: string | number | null;
}

/** The key facts of `property` that have a value. */
export function listKeyFacts(
  { sizeSqm, rooms, bedrooms, heating }: Property,
  t: TFunction,
): KeyFact[] {
  const facts: KeyFact[] = [
    {
      icon: 'resize-outline',
      label: t('house.facts.size'),
      value: sizeSqm && t('house.facts.sizeValue', { size: sizeSqm }),
    },
    { icon: 'grid-outline', label: t('house.facts.roomUnit', { count: rooms ?? 0 }), value: rooms },
    {
      icon: 'bed-outline',
      label: t('house.facts.bedroomUnit', { count: bedrooms ?? 0 }),
      value: bedrooms,
    },
    {
      icon: 'flame-outline',
      label: t('house.facts.heating'),
      value: heating && getHeatingLabel(heating, t),
    },
  ];
  return facts.filter(({ value }) => value);
}

export function KeyFacts({ facts }: { facts: KeyFact[] }): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(({ icon, label, value }) => (
        <View key={icon} accessible style={styles.fact}>
          <Icon name={icon} color="accent" />
          <Text selectable weight="semibold" align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  fact: {
    flexGrow: 1,
    minWidth: '20%',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
});
