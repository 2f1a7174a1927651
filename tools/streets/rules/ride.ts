import {
  BARRED,
  isBanned,
  isIndoors,
  isMainRoad,
  isOpen,
  isPath,
  isQuietRoad,
  isRoad,
  isTrunkRoad,
  oneOf,
  type Rates,
  type Tags,
} from './tags';

const RATE = {
  protected: 100,
  lane: 108,
  sharedLane: 118,
  quiet: 125,
  main: 138,
  service: 150,
  trunk: 170,
  dismount: 300,
};

const LANE_RATES = new Map<string | undefined, number>([
  ['track', RATE.protected],
  ['opposite_track', RATE.protected],
  ['lane', RATE.lane],
  ['opposite_lane', RATE.lane],
  ['shared_lane', RATE.sharedLane],
  ['share_busway', RATE.sharedLane],
  ['opposite', RATE.quiet],
]);

/** Along the way, against it, or both. */
type Flow = 1 | -1 | 0;

const FLOWS = new Map<string | undefined, Flow>([
  ['yes', 1],
  ['true', 1],
  ['1', 1],
  ['-1', -1],
  ['reverse', -1],
  ['no', 0],
]);

const isCircle = oneOf('roundabout', 'circular');
const isOpenToBikes = oneOf('cycleway', 'path', 'track');

export function rideRates(tags: Tags): Rates {
  const rate = plainRate(tags);
  if (!rate) {
    return BARRED;
  }
  const traffic = FLOWS.get(tags.oneway) ?? (isCircle(tags.junction) ? 1 : 0);
  const bikes = FLOWS.get(tags['oneway:bicycle']);
  const lanes = lanesOf(tags, traffic);

  const rateGoing = (direction: Flow, access: string | undefined) => {
    const goes = (flow: Flow) => flow === 0 || flow === direction;
    const usable = lanes.filter(lane => goes(lane.flow));
    const isLegal =
      bikes === undefined ? goes(traffic) || usable.length > 0 : goes(bikes);
    return isLegal && !isBanned(access)
      ? Math.min(rate, ...usable.map(lane => lane.rate))
      : 0;
  };
  return {
    forward: rateGoing(1, tags['bicycle:forward']),
    backward: rateGoing(-1, tags['bicycle:backward']),
  };
}

/** The rate without bike lanes; 0 where bikes may not go. */
function plainRate(tags: Tags): number {
  const {highway, bicycle} = tags;
  if (
    !(isRoad(highway) || isPath(highway)) ||
    isBanned(bicycle, tags.vehicle, tags.access) ||
    isIndoors(tags) ||
    // Its direction changes with the hour.
    tags.oneway === 'reversible'
  ) {
    return 0;
  }
  if (bicycle === 'dismount') {
    return RATE.dismount;
  }
  if (isPath(highway)) {
    if (highway === 'cycleway' || bicycle === 'designated') {
      return RATE.protected;
    }
    if (isOpen(bicycle)) {
      return RATE.quiet;
    }
    return isOpenToBikes(highway) ? RATE.service : 0;
  }
  if ((tags.motorroad === 'yes' || highway === 'busway') && !isOpen(bicycle)) {
    return 0;
  }
  if (isQuietRoad(highway)) {
    return RATE.quiet;
  }
  if (isMainRoad(highway)) {
    return RATE.main;
  }
  return isTrunkRoad(highway) ? RATE.trunk : RATE.service;
}

function lanesOf(tags: Tags, traffic: Flow): {rate: number; flow: Flow}[] {
  // On a two-way street, a lane runs with the traffic on its own side.
  const sides: [string, Flow][] = [
    ['cycleway', traffic],
    ['cycleway:both', traffic],
    ['cycleway:right', traffic || 1],
    ['cycleway:left', traffic || -1],
  ];
  const contraflow: Flow = traffic === -1 ? 1 : -1;
  return sides.flatMap(([key, usualFlow]) => {
    const rate = LANE_RATES.get(tags[key]);
    if (!rate) {
      return [];
    }
    const flow =
      FLOWS.get(tags[`${key}:oneway`]) ??
      (tags[key].startsWith('opposite') ? contraflow : usualFlow);
    return [{rate, flow}];
  });
}
