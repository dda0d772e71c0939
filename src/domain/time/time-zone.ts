/**
 * Time zone conversions from the IANA rules bundled with the app. The phone's own rules are never
 * used: they can be years old, and a stale rule puts every prayer time an hour off.
 */
import moment from 'moment-timezone';

import type { CivilDate, CivilDateTime } from './civil-date';
import { addDays, fromEpochDay, toEpochDay } from './civil-date';
import type { TimeInterval } from './units';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './units';

const zonesByName = new Map<string, moment.MomentZone>();

function getZone(timeZone: string): moment.MomentZone {
  const cachedZone = zonesByName.get(timeZone);
  if (cachedZone) return cachedZone;

  if (!isValidTimeZone(timeZone)) {
    throw new RangeError(`timeZone must be an IANA zone name, received "${timeZone}"`);
  }
  const zone = moment.tz.zone(timeZone)!;
  zonesByName.set(timeZone, zone);
  return zone;
}

export function isValidTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone)?.name === timeZone;
}

/** Returns the ISO 3166-1 codes of the countries and territories that have a time zone. */
export function listCountryCodes(): string[] {
  return moment.tz.countries();
}

export function listCountryTimeZones(countryCode: string): string[] {
  return moment.tz.zonesForCountry(countryCode) ?? [];
}

/** Returns the offset in force at `instantMs`, positive east of Greenwich. */
export function getUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  // moment counts minutes west. Subtracting from zero avoids the negative zero of a unary minus.
  return 0 - getZone(timeZone).utcOffset(instantMs);
}

export function toCivilDateTime(instantMs: number, timeZone: string): CivilDateTime {
  const localMs = instantMs + Math.round(getUtcOffsetMinutes(instantMs, timeZone) * MS_PER_MINUTE);
  const epochDay = Math.floor(localMs / MS_PER_DAY);
  const minuteOfDay = Math.floor((localMs - epochDay * MS_PER_DAY) / MS_PER_MINUTE);
  return {
    ...fromEpochDay(epochDay),
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}

export function toCivilDate(instantMs: number, timeZone: string): CivilDate {
  const { year, month, day } = toCivilDateTime(instantMs, timeZone);
  return { year, month, day };
}

/** A reading that a clock change skips moves forward; one that occurs twice takes the first. */
export function toInstantMs(dateTime: CivilDateTime, timeZone: string): number {
  const localMs =
    toEpochDay(dateTime) * MS_PER_DAY +
    dateTime.hour * MS_PER_HOUR +
    dateTime.minute * MS_PER_MINUTE;
  return localMs + Math.round(getZone(timeZone).parse(localMs) * MS_PER_MINUTE);
}

/** Returns the instants of `date`, which lasts 23 or 25 hours when the clocks change. */
export function getDayInterval(date: CivilDate, timeZone: string): TimeInterval {
  return {
    startMs: toInstantMs({ ...date, hour: 0, minute: 0 }, timeZone),
    endMs: toInstantMs({ ...addDays(date, 1), hour: 0, minute: 0 }, timeZone),
  };
}
