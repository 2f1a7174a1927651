import {MAX_COUNT, MAX_TEXT_LENGTH} from './limits';

export type Fields = Readonly<Record<string, unknown>>;

/** The schemas' least time. Feeds write 0 or 86400 for "never". */
const FIRST_GBFS_TIME_S = 1_450_155_600;
const FIRST_GBFS_TIME_MS = FIRST_GBFS_TIME_S * 1000;
const ZONED_TIME =
  /^(\d{4}-\d\d-\d\d)[T ]([\d:]{8})(?:\.\d+)?(?:Z|([+-]\d\d):?(\d\d)?)$/;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

export function toRecords(value: unknown): Fields[] {
  return Array.isArray(value) ? value.filter(isFields) : [];
}

/** NaN for anything but a number, bare or quoted. */
export function toNumber(value: unknown): number {
  if (typeof value === 'number') {
    return value;
  }
  return typeof value === 'string' && value.trim() ? Number(value) : NaN;
}

/** 0 for a missing or negative count, and NaN for what is no count at all. */
export function toCount(value: unknown): number {
  const count = typeof value === 'number' ? value : toNumber(value || 0);
  if (count <= 0) {
    return 0;
  }
  return count <= MAX_COUNT ? count | 0 : NaN;
}

/** An enum's value or a file's name, in lower case. */
export function toKeyword(value: unknown): string {
  return typeof value === 'string' ? value.trim().toLowerCase() : '';
}

export function toFlag(value: unknown): boolean | null {
  if (value === 1 || value === true) {
    return true;
  }
  if (value === 0 || value === false) {
    return false;
  }
  const word = toKeyword(value);
  if (word === '1' || word === 'true') {
    return true;
  }
  return word === '0' || word === 'false' ? false : null;
}

/** An id or a name. Empty when it is missing or past the limit. */
export function toText(value: unknown): string {
  if (typeof value === 'string') {
    return value.length <= MAX_TEXT_LENGTH ? value.trim() : '';
  }
  return typeof value === 'number' ? String(value) : '';
}

function parseTime(value: unknown): number {
  const match = ZONED_TIME.exec(toKeyword(value).toUpperCase());
  if (!match) {
    return toNumber(value);
  }
  // Engines agree on this one form alone.
  const offset = `${match[3] ?? '+00'}:${match[4] ?? '00'}`;
  return Date.parse(`${match[1]}T${match[2]}${offset}`) / 1000;
}

/** Reads seconds, milliseconds and RFC 3339. */
export function toEpochSeconds(value: unknown): number | null {
  const time = typeof value === 'number' ? value : parseTime(value);
  const seconds = time >= FIRST_GBFS_TIME_MS ? time / 1000 : time;
  return seconds >= FIRST_GBFS_TIME_S && seconds < FIRST_GBFS_TIME_MS
    ? Math.floor(seconds)
    : null;
}

export function toHttpsUrl(value: unknown): string | undefined {
  const match =
    typeof value === 'string' && /^https(:\/\/\S{1,2000})$/i.exec(value.trim());
  return match ? `https${match[1]}` : undefined;
}
