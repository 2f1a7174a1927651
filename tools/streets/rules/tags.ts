import type {StreetWay} from '../streetWay';

export type Tags = StreetWay['tags'];

/** Cost as a percentage of length, along a way and against it. 0 bars it. */
export interface Rates {
  forward: number;
  backward: number;
}

export const BARRED: Rates = {forward: 0, backward: 0};

export const oneOf = (...values: string[]) => {
  const set = new Set<string | undefined>(values);
  return (value: string | undefined) => set.has(value);
};

/** For an access tag: anyone may pass. */
export const isOpen = oneOf(
  'yes',
  'designated',
  'official',
  'permissive',
  'destination',
);

const isShut = oneOf(
  'no',
  'private',
  'customers',
  'residents',
  'employees',
  'permit',
  'delivery',
  'emergency',
  'military',
  'bus',
  'use_sidepath',
);

/** Takes access tags from the most particular on. The first one set decides. */
export function isBanned(...access: (string | undefined)[]): boolean {
  return isShut(access.find(value => value !== undefined));
}

export function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export const isQuietRoad = oneOf(
  'residential',
  'living_street',
  'unclassified',
  'road',
);

export const isMainRoad = oneOf(
  ...['primary', 'secondary', 'tertiary'].flatMap(road => [
    road,
    `${road}_link`,
  ]),
);

export const isTrunkRoad = oneOf('trunk', 'trunk_link');

export function isRoad(highway: string): boolean {
  return (
    isQuietRoad(highway) ||
    isMainRoad(highway) ||
    isTrunkRoad(highway) ||
    highway === 'service' ||
    highway === 'busway'
  );
}

export const isPath = oneOf(
  'footway',
  'pedestrian',
  'path',
  'track',
  'cycleway',
  'bridleway',
);

/** Subway passages and lobbies have doors, hours and turnstiles. */
export function isIndoors(tags: Tags): boolean {
  const isDeep = isSet(tags.tunnel) && Number(tags.layer) < -1;
  return isSet(tags.indoor) || isDeep || /(^|;)-/.test(tags.level ?? '');
}
