import type {Label} from '../edge';
import {isRoad, isSet, oneOf, type Tags} from './tags';

/** From the middle of a wide avenue to its sidewalk. */
const SIDEWALK_WITHIN_M = 35;
/** Any other path must hug a street to count as its sidewalk or bike lane. */
const PATH_WITHIN_M = 20;

const isCrossing = oneOf('crossing', 'traffic_island');
const isDeck = oneOf('pier', 'boardwalk');

export function labelOf(tags: Tags): Label {
  const isBridge = isSet(tags.bridge) && !isDeck(tags.bridge);
  const isTunnel = isSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  const offGround = isBridge || isTunnel;
  const way = wayOf(tags, isBridge);
  if (way === 'crossing') {
    return {street: null, way, offGround, borrowsWithinM: 0};
  }
  const street = (tags.name ?? tags['bridge:name'])?.trim() || null;
  // A sidewalk goes by its street even if it is part of a named trail.
  const isSidewalk = tags.footway === 'sidewalk' && !(street && isBridge);
  const pathWithinM = street || way === 'stairs' ? 0 : PATH_WITHIN_M;
  const borrowsWithinM = isSidewalk ? SIDEWALK_WITHIN_M : pathWithinM;
  return {street, way, offGround, borrowsWithinM};
}

/** Whether the paths beside a way go by its name. */
export function lendsName({name, highway}: Tags): boolean {
  return Boolean(name) && (isRoad(highway) || highway === 'pedestrian');
}

function wayOf(tags: Tags, isBridge: boolean): Label['way'] {
  const {highway} = tags;
  if (highway === 'steps') {
    return 'stairs';
  }
  // As in footway=crossing and cycleway=crossing.
  if (isCrossing(tags[highway])) {
    return 'crossing';
  }
  if (isBridge) {
    return 'bridge';
  }
  if (isRoad(highway)) {
    return 'street';
  }
  return highway === 'cycleway' ? 'bikePath' : 'path';
}
