import {wholeMinutes} from '../core/geo';
import type {LocaleService} from '../device/services';

export type Units = 'km' | 'mi';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

// The unit symbols and the decimal point are alike in English and US Spanish.

export function regionUnits(locale: LocaleService): Units {
  return locale.usesMetric() ? 'km' : 'mi';
}

const toTens = (value: number) => Math.max(10, Math.round(value / 10) * 10);

export function formatDistance(metres: number, units: Units): string {
  if (units === 'km') {
    return toTens(metres) < 1000
      ? `${toTens(metres)} m`
      : `${(metres / 1000).toFixed(1)} km`;
  }
  const feet = toTens(metres / METRES_PER_FOOT);
  return feet <= 500
    ? `${feet} ft`
    : `${(metres / METRES_PER_MILE).toFixed(1)} mi`;
}

export function formatDuration(seconds: number): string {
  const minutes = wholeMinutes(seconds);
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

const AGE_UNITS = [
  ['d', 86_400],
  ['h', 3600],
  ['min', 60],
] as const;

export function formatAge(milliseconds: number): string {
  const seconds = Math.max(0, milliseconds / 1000);
  const [symbol, length] = AGE_UNITS.find(([, least]) => seconds >= least) ?? [
    's',
    1,
  ];
  return `${Math.floor(seconds / length)} ${symbol}`;
}

export function formatClock(
  time: number,
  localeTag: string,
  uses24HourClock: boolean,
): string {
  return new Date(time).toLocaleTimeString(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
}

/** An unknown fact is left out. */
export type Fact = string | null | undefined | false;

export const FACT_SEPARATOR = ' · ';

export function joinFacts(...facts: Fact[]): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}
