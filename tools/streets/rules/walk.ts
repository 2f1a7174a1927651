import {
  BARRED,
  isBanned,
  isIndoors,
  isOpen,
  isPath,
  isRoad,
  isTrunkRoad,
  oneOf,
  type Rates,
  type Tags,
} from './tags';

/** A walk's cost is its length, which the cut-off rule relies on. */
const BY_LENGTH: Rates = {forward: 100, backward: 100};

const isClimb = oneOf('steps', 'elevator');
const isOwnSidewalk = oneOf('both', 'left', 'right', 'yes');

export function walkRates(tags: Tags): Rates {
  const {highway} = tags;
  if (isBanned(tags.foot, tags.access) || isIndoors(tags)) {
    return BARRED;
  }
  const isWalkable = isRoad(highway)
    ? isOpen(tags.foot) || !isForMotorsAlone(tags)
    : isPath(highway) || isClimb(highway);
  return isWalkable ? BY_LENGTH : BARRED;
}

function isForMotorsAlone(tags: Tags): boolean {
  const {highway} = tags;
  const sidewalks = [
    tags.sidewalk ?? tags['sidewalk:both'],
    tags['sidewalk:left'],
    tags['sidewalk:right'],
  ];
  const isFast = isTrunkRoad(highway) || highway.startsWith('primary');
  const needsSidewalk = tags.tunnel === 'yes' || highway === 'busway';
  return (
    tags.motorroad === 'yes' ||
    (isFast && sidewalks[0] === 'no') ||
    (needsSidewalk && !sidewalks.some(isOwnSidewalk))
  );
}
