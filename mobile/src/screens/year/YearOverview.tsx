import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Member, Stay } from '../../api/generated';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { countOccupantNights, getNightsPerPerson, getYearOccupancy } from '../../lib/occupancy';
import { createStyles } from '../../store/palette';
import { radii, spacing } from '../../theme';
import { NightsChart } from './NightsChart';
import { describeNights } from './occupantDisplay';
import { YearGrid } from './YearGrid';

interface YearOverviewProps {
  year: number;
  stays: Stay[];
  members: Member[];
  onMonthPress: (month: string) => void;
}

export function YearOverview({
  year,
  stays,
  members,
  onMonthPress,
}: YearOverviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const months = useMemo(() => getYearOccupancy(year, stays, members), [year, stays, members]);
  const totals = getNightsPerPerson(months, members);
  const blockedNightCount = countOccupantNights(months, 'blocked');
  return (
    <>
      <YearGrid months={months} onMonthPress={onMonthPress} />
      <Section title={t('year.nightsPerPerson')}>
        {totals.some((total) => total.nightCount > 0) ? (
          <NightsChart totals={totals} />
        ) : (
          <Card>
            <ListRow
              leading={<IconDisc icon="bed-outline" />}
              title={t('year.emptyTitle', { year })}
              subtitle={t('year.emptyHint')}
            />
          </Card>
        )}
        {blockedNightCount > 0 && (
          <View style={styles.legend}>
            <View style={styles.swatch} />
            <Hint>{describeNights('blocked', blockedNightCount, t)}</Hint>
          </View>
        )}
      </Section>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
  swatch: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
}));
