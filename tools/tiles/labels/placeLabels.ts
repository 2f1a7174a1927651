import RBush from 'rbush';
import type {GridRange, LabelSet} from '../../../src/core/map';
import {BASEMAP_EXTENT} from '../basemap';
import {between, distance, lengthOf, scaled} from '../geometry';
import {COVER, type Ground} from '../ground';
import type {Scene, Spot} from '../scene';
import {SPOT_KINDS} from '../schema';
import {abbreviate} from './abbreviate';
import {
  cornersOf,
  LabelBoard,
  tilesUnder,
  type Label,
  type Spacing,
} from './labelBoard';
import {measure, measureWrapped} from './measure';
import {
  SPOT_RULES,
  spotSpacing,
  UNHELPFUL_NAME,
  WAY_RULES,
  WAY_SPACING,
  WIDEST_LINE,
} from './rules';
import {
  namedWays,
  slotsAlong,
  stretchesOf,
  type Stretch,
  type Way,
} from './stretches';

/** The basemap hardly ranks places, but one far from any other is a large one. */
function rankedSpots({spots, z}: Scene, ground: Ground): Spot[] {
  const places = spots.filter(({kind}) => kind === 'neighbourhood');
  return spots
    .filter(
      spot =>
        spot.kind !== 'island' ||
        ground.smallIslandAround(
          ground.cellUnder(spot, BASEMAP_EXTENT * 2 ** z),
        ),
    )
    .map(spot => ({
      ...spot,
      room:
        spot.kind !== 'neighbourhood'
          ? 0
          : Math.min(...places.map(other => distance(spot, other) || Infinity)),
    }))
    .sort(
      (a, b) =>
        SPOT_KINDS.indexOf(a.kind) - SPOT_KINDS.indexOf(b.kind) ||
        b.renown - a.renown ||
        b.room - a.room,
    );
}

function spotLabels(
  spots: Spot[],
  set: LabelSet,
  pointsPerUnit: number,
): Label[] {
  const {zoom, tileSize} = set;
  return spots
    .filter(
      ({kind}) => zoom >= SPOT_RULES[kind].from && zoom <= SPOT_RULES[kind].to,
    )
    .map(spot => {
      const {kind} = SPOT_RULES[spot.kind];
      const text = kind === 'place' ? spot.name.toUpperCase() : spot.name;
      return {
        ...measureWrapped(kind, text, WIDEST_LINE),
        ...scaled(spot, pointsPerUnit),
        angle: 0,
        tileSize,
      };
    });
}

function isInOneTile(label: Label): boolean {
  const {minX, minY, maxX, maxY} = tilesUnder(label);
  return minX === maxX && minY === maxY;
}

function* wayLabels(
  ways: Way[],
  set: LabelSet,
  pointsPerUnit: number,
): Generator<Label> {
  const {zoom, tileSize} = set;
  const shown = WAY_RULES.filter(({from}) => zoom >= from)
    .flatMap(({layer}) => ways.filter(way => way.layer === layer))
    .map(way => ({...way, stretches: stretchesOf(way, pointsPerUnit)}));
  const streets = new RBush<Stretch>().load(
    shown.flatMap(({stretches}) => stretches),
  );
  for (const {layer, name, stretches} of shown) {
    const {kind, text, width} =
      layer === 'water'
        ? measure('water', name)
        : measure('street', abbreviate(name));
    yield* stretches
      .flatMap(stretch => slotsAlong(stretch, width, streets))
      .map(({x, y, angle, isMidBlock}) => {
        const label = {kind, text, width, x, y, angle, tileSize};
        // A label across an edge costs a node in each tile.
        return {
          label,
          merit: 2 * Number(isMidBlock) + Number(isInOneTile(label)),
        };
      })
      .sort((a, b) => b.merit - a.merit)
      .map(({label}) => label);
  }
}

/** A park or a river is named once it is large enough to hold its name. */
function fitsItsGround(label: Label, zoom: number, ground: Ground): boolean {
  const {kind} = label;
  if (kind !== 'park' && kind !== 'water') {
    return true;
  }
  const samples = cornersOf(label, 0).flatMap(corner => [
    corner,
    between(label, corner, 0.5),
  ]);
  const strays = [label, ...samples].filter(
    point =>
      ground.cover[ground.cellUnder(point, label.tileSize * 2 ** zoom)] !==
      COVER[kind],
  );
  // One corner of a park's name may lie on its lake.
  return strays.length <= (kind === 'park' ? 2 : 0);
}

/** Gives the labels of any set that fit around those `kept` from another. */
export function createLabeller(
  scene: Scene,
  ground: Ground,
): (set: LabelSet, tiles: GridRange, kept: Label[]) => Label[] {
  const spots = rankedSpots(scene, ground);
  const ways = namedWays(
    scene.lines.filter(({name}) => !UNHELPFUL_NAME.test(name)),
  )
    .map(way => ({
      ...way,
      length: way.lines.reduce((sum, line) => sum + lengthOf(line), 0),
    }))
    .sort((a, b) => b.length - a.length);

  return (set, tiles, kept) => {
    const {zoom, tileSize} = set;
    const pointsPerUnit = (tileSize / BASEMAP_EXTENT) * 2 ** (zoom - scene.z);
    const board = new LabelBoard(tiles);
    kept.forEach(label => board.reserve(label, WAY_SPACING[set.name]));
    const offerAll = (labels: Iterable<Label>, spacing: Spacing) => {
      for (const label of labels) {
        if (fitsItsGround(label, zoom, ground)) {
          board.offer(label, spacing);
        }
      }
    };
    offerAll(spotLabels(spots, set, pointsPerUnit), spotSpacing(zoom));
    offerAll(wayLabels(ways, set, pointsPerUnit), WAY_SPACING[set.name]);
    return board.labels;
  };
}
