import type {PersistedState} from 'redux-persist';
import {palettes} from '../constant';
import type {SavedStation} from '../core/saved';
import {catalogues} from '../localization';
import {LONG_WALK_MINUTES, type Settings} from './feature/settingsSlice';

/** A change of shape raises this, and adds a migration and a fixture to the test. */
export const STORED_FORMAT_VERSION = 1;

type Check = (value: unknown) => boolean;

const isText: Check = value => typeof value === 'string';
const isOneOf =
  (...choices: unknown[]): Check =>
  value =>
    choices.includes(value);
const hasFields =
  <Shape>(checks: Record<keyof Shape, Check>): Check =>
  value =>
    Object.entries<Check>(checks).every(([field, check]) =>
      check((value as Record<string, unknown> | null | undefined)?.[field]),
    );

const isSettings = hasFields<Settings>({
  isMember: isOneOf(true, false),
  longWalkMin: value =>
    typeof value === 'number' &&
    value >= LONG_WALK_MINUTES.min &&
    value <= LONG_WALK_MINUTES.max,
  units: isOneOf('km', 'mi'),
  onboarded: isOneOf(true, false),
  filter: isOneOf('free', 'all'),
  theme: isOneOf(...Object.keys(palettes)),
  language: isOneOf('phone', ...Object.keys(catalogues)),
});

const isSavedStation = hasFields<SavedStation>({
  id: isText,
  stationId: isText,
  stationName: isText,
  lat: Number.isFinite,
  lon: Number.isFinite,
  label: isText,
  createdAt: isText,
});

const isCurrentFormat = hasFields({
  _persist: hasFields({version: isOneOf(STORED_FORMAT_VERSION)}),
  settings: isSettings,
  saved: value => Array.isArray(value) && value.every(isSavedStation),
});

/** Rejects what is damaged or from a later release, so that it is left alone. */
export async function toCurrentFormat(
  stored: PersistedState,
): Promise<PersistedState> {
  if (stored !== undefined && !isCurrentFormat(stored)) {
    throw new Error('Stored settings and stations are in no known format');
  }
  return stored;
}
