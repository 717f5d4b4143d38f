import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Locale } from '../../api/generated';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { OptionGroup } from '../../components/OptionGroup';
import { OptionRow } from '../../components/OptionRow';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { getCurrentLocale } from '../../i18n/i18n';
import { playSelectionHaptic } from '../../lib/haptics';
import { getTimeZoneOption, searchTimeZones, type TimeZoneOption } from '../../lib/timeZones';

/** More than the number of zones of any one country. */
const MAX_RESULT_COUNT = 30;

/** One per supported language. */
const COMMON_TIME_ZONES = [
  'Europe/Copenhagen',
  'Europe/Paris',
  'Europe/Berlin',
  'Europe/Rome',
  'Europe/Oslo',
  'Europe/Stockholm',
  'Europe/London',
];

/** `pinnedName`, the device's zone and the common zones, each once. */
function listSuggestions(pinnedName: string, locale: Locale): TimeZoneOption[] {
  const deviceName = getCalendars()[0].timeZone ?? pinnedName;
  return [pinnedName, deviceName, ...COMMON_TIME_ZONES]
    .map((name) => getTimeZoneOption(name, locale))
    .filter(
      (option, index, options) => options.findIndex(({ name }) => name === option.name) === index,
    );
}

interface TimeZonePickerProps {
  /** An IANA name. */
  value: string;
  onChange: (timeZoneName: string) => void;
}

export function TimeZonePicker({ value, onChange }: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Separate from `value`, so that the rows do not reorder when a suggestion is selected.
  const [pinnedName, setPinnedName] = useState(value);
  const locale = getCurrentLocale();
  const isSearching = query.trim() !== '';
  const selectedName = getTimeZoneOption(value, locale).name;
  const options = isSearching
    ? searchTimeZones(query, locale)
    : listSuggestions(pinnedName, locale);

  function selectTimeZone(name: string): void {
    playSelectionHaptic();
    Keyboard.dismiss();
    if (isSearching) setPinnedName(name);
    setQuery('');
    onChange(name);
  }

  return (
    <Section title={t('settings.timeZone.title')}>
      <Hint>{t('settings.timeZone.hint')}</Hint>
      <Card>
        <TextField
          icon="search"
          label={t('settings.timeZone.search')}
          value={query}
          onChangeText={setQuery}
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="always"
          returnKeyType="search"
        />
      </Card>
      {options.length === 0 ? (
        <Hint>{t('settings.timeZone.noResults')}</Hint>
      ) : (
        <OptionGroup label={t('settings.timeZone.title')}>
          {options.slice(0, MAX_RESULT_COUNT).map(({ name, country, cities }) => (
            <OptionRow
              key={name}
              title={country}
              subtitle={cities}
              selected={name === selectedName}
              onPress={() => selectTimeZone(name)}
            />
          ))}
        </OptionGroup>
      )}
      {options.length > MAX_RESULT_COUNT && <Hint>{t('settings.timeZone.moreResults')}</Hint>}
    </Section>
  );
}
