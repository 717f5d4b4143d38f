import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { CALENDAR_APPS, SubscriptionGuide, type CalendarApp } from './SubscriptionGuide';

export function SubscribeSection({ feedUrl }: { feedUrl: string }): ReactElement {
  const { t } = useTranslation();
  const [expandedApp, setExpandedApp] = useState<CalendarApp | null>(null);
  const [isWebcalUnsupported, setIsWebcalUnsupported] = useState(false);

  function openWebcalUrl(): void {
    Linking.openURL(feedUrl.replace(/^https?:/, 'webcal:')).catch(() => {
      // Most Android phones have no webcal handler, and their calendar is Google's.
      setIsWebcalUnsupported(true);
      setExpandedApp('google');
    });
  }

  return (
    <Section title={t('sharing.subscribe.title')} hint={t('sharing.subscribe.delay')}>
      {isWebcalUnsupported && (
        <Banner icon="information-circle-outline" tone="accent">
          {t('sharing.subscribe.noApp')}
        </Banner>
      )}
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="phone-portrait-outline" />}
          title={t('sharing.subscribe.thisPhone')}
          chevron
          onPress={openWebcalUrl}
        />
        {CALENDAR_APPS.map((app) => (
          <SubscriptionGuide
            key={app}
            app={app}
            isExpanded={app === expandedApp}
            onPress={() => setExpandedApp(app === expandedApp ? null : app)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
