import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { Property } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { isSectionEmpty, type HouseSectionName } from './houseSections';
import { SectionContent } from './SectionContent';

interface ConflictNoticeProps {
  /** As another member saved it. */
  property: Property;
  name: HouseSectionName;
}

/** Shown above the user's draft after a stale save. */
export function ConflictNotice({ property, name }: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const message = t('house.conflict.message');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, property.version]);

  return (
    <>
      <Banner icon="people-outline" tone="warning">
        {message}
      </Banner>
      <Section>
        <Text role="heading" variant="header">
          {t('house.conflict.theirVersion')}
        </Text>
        {isSectionEmpty(property, name) ? (
          <Text color="textSecondary">{t('house.conflict.cleared')}</Text>
        ) : (
          <SectionContent property={property} name={name} />
        )}
      </Section>
      <Text role="heading" variant="header" style={styles.draftHeading}>
        {t('house.conflict.yourVersion')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ draftHeading: { marginBottom: -spacing.sm } });
