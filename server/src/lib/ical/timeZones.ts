import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import type { TimeZone, TimeZoneResolver } from './calendarTime.js';
import type { Component } from './contentLines.js';
import { createCustomTimeZone } from './customTimeZone.js';
import { RuleExpander } from './RuleExpander.js';

/** Enough for 20 custom zones with daylight saving time. */
const TIME_ZONE_STEP_BUDGET = 400_000;

/** A lookup is slow, so any further TZID of a file counts as unknown. */
const MAX_TIME_ZONES = 500;

/** Territory 001 holds the default IANA zone of each Windows zone. */
const IANA_NAME_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

/**
 * Resolves a TZID as a Windows name, an IANA name or a VTIMEZONE of the file, in that order.
 * Anything else resolves to the property's zone, which keeps the date as written.
 */
export function createTimeZoneResolver(
  propertyTimezone: string,
  observancesByTzid: Map<string, Component[]>,
): TimeZoneResolver {
  const propertyZone = createIanaTimeZone(propertyTimezone);
  const zonesByTzid = new Map([[propertyTimezone, propertyZone]]);
  const expander = new RuleExpander(TIME_ZONE_STEP_BUDGET);

  return (tzid = propertyTimezone) => {
    const cachedZone = zonesByTzid.get(tzid);
    if (cachedZone) return cachedZone;
    if (zonesByTzid.size > MAX_TIME_ZONES) return propertyZone;
    const zone =
      findNamedTimeZone(tzid.trim()) ??
      createCustomTimeZone(observancesByTzid.get(tzid) ?? [], expander) ??
      propertyZone;
    zonesByTzid.set(tzid, zone);
    return zone;
  };
}

function findNamedTimeZone(name: string): TimeZone | null {
  const timeZone = IANA_NAME_BY_WINDOWS_NAME.get(name.toLowerCase()) ?? name;
  try {
    const format = new Intl.DateTimeFormat('en', { timeZone });
    return createIanaTimeZone(format.resolvedOptions().timeZone);
  } catch {
    return null;
  }
}

function createIanaTimeZone(name: string): TimeZone {
  return (epochMs) => Math.round(tzOffset(name, new Date(epochMs)) * millisecondsInMinute);
}
