import FlatQueue from 'flatqueue';
import type {NeighbourhoodGrid} from '../../src/core/map';
import {BASEMAP_EXTENT} from './basemap';
import {COVER, type Ground} from './ground';
import type {Scene} from './scene';
import type {SpotKind} from './schema';

// The basemap gives a neighbourhood as a point. Each point spreads over the
// land around it until it meets another's share, and never crosses water.

/** How fast each kind of place spreads. Other kinds name no land. */
const PACE: Partial<Record<SpotKind, number>> = {
  neighbourhood: 1,
  district: 1.3,
  town: 1.3,
};
// In cells of about 30 m.
const FARTHEST_FROM_POINT = 120;
const FARTHEST_FROM_SHORE = 12;
const UNCLAIMED = -1;

interface Seed {
  name: string;
  kind: SpotKind;
  cell: number;
}

function claimCells(seeds: Seed[], ground: Ground): Int32Array {
  const owners = new Int32Array(ground.cover.length).fill(UNCLAIMED);
  const queue = new FlatQueue<{cell: number; owner: number}>();
  seeds.forEach(({kind, cell}, owner) => {
    if (kind === 'island') {
      ground.smallIslandAround(cell)?.forEach(land => (owners[land] = owner));
    } else {
      queue.push({cell, owner}, 0);
    }
  });
  for (let claim = queue.pop(); claim; claim = queue.pop()) {
    const {cell, owner} = claim;
    if (owners[cell] !== UNCLAIMED) {
      continue;
    }
    owners[cell] = owner;
    const seed = seeds[owner];
    for (const next of ground.neighboursOf(cell)) {
      if (owners[next] === UNCLAIMED && ground.cover[next] !== COVER.water) {
        queue.push(
          {cell: next, owner},
          ground.cellsApart(seed.cell, next) / (PACE[seed.kind] ?? 1),
        );
      }
    }
  }
  return owners;
}

/** Piers and waterfront docks take the name of the nearest shore. */
function claimWaterfront(owners: Int32Array, ground: Ground): void {
  let edge = [...owners.keys()].filter(cell => owners[cell] !== UNCLAIMED);
  for (let step = 0; step < FARTHEST_FROM_SHORE; step++) {
    const reached: number[] = [];
    for (const cell of edge) {
      for (const next of ground.neighboursOf(cell)) {
        if (owners[next] === UNCLAIMED && ground.cover[next] === COVER.water) {
          owners[next] = owners[cell];
          reached.push(next);
        }
      }
    }
    edge = reached;
  }
}

/** "Downtown" alone would be read as the big city's, so it takes its town's name. */
function fullName(
  {name, kind, cell}: Seed,
  seeds: Seed[],
  ground: Ground,
): string {
  if (kind !== 'neighbourhood' || !/^(down|mid|up)town$/i.test(name)) {
    return name;
  }
  const [town] = seeds
    .filter(seed => seed.kind === 'town')
    .sort(
      (a, b) =>
        ground.cellsApart(a.cell, cell) - ground.cellsApart(b.cell, cell),
    );
  return town ? `${name} ${town.name}` : name;
}

function runsOf(row: Int32Array): number[] {
  const runs: number[] = [];
  row.forEach((owner, column) => {
    if (column > 0 && owner === row[column - 1]) {
      runs[runs.length - 2]++;
    } else {
      runs.push(1, owner);
    }
  });
  return runs;
}

export function buildNeighbourhoodGrid(
  scene: Scene,
  ground: Ground,
): NeighbourhoodGrid {
  const seeds = scene.spots
    .filter(({kind}) => kind === 'island' || kind in PACE)
    .map(spot => ({
      ...spot,
      cell: ground.cellUnder(spot, BASEMAP_EXTENT * 2 ** scene.z),
    }));
  const owners = claimCells(seeds, ground);
  claimWaterfront(owners, ground);
  const named = owners.map((owner, cell) =>
    owner !== UNCLAIMED &&
    ground.cellsApart(seeds[owner].cell, cell) <= FARTHEST_FROM_POINT
      ? owner
      : UNCLAIMED,
  );
  const {cellsAcrossWorld, left, top, width, height} = ground;
  return {
    cellsAcrossWorld,
    left,
    top,
    names: seeds.map(seed => fullName(seed, seeds, ground)),
    rows: Array.from({length: height}, (_, row) =>
      runsOf(named.subarray(row * width, (row + 1) * width)),
    ),
  };
}
