import type {LatLon} from '../geo';
import type {PackPart} from '../pack';
import {project} from './mercator';
import type {TileIndex} from './tileFormat';

export const NEIGHBOURHOODS_FILE = 'neighbourhoods';

/** A raster of the city in which each cell holds a name. */
export interface NeighbourhoodGrid {
  cellsAcrossWorld: number;
  /** The first column and row, counted from the world's corner. */
  left: number;
  top: number;
  names: string[];
  /** Each row is pairs of a run's length and its name's index, or -1. */
  rows: number[][];
}

export async function loadNeighbourhoods(
  part: PackPart<TileIndex>,
): Promise<(point: LatLon) => string | null> {
  const {cellsAcrossWorld, left, top, names, rows} = (await part.read(
    NEIGHBOURHOODS_FILE,
  )) as NeighbourhoodGrid;
  if (!Array.isArray(names) || !Array.isArray(rows)) {
    throw new Error(`The map file ${NEIGHBOURHOODS_FILE} is damaged.`);
  }
  return point => {
    const {x, y} = project(point);
    const runs = rows[Math.floor(y * cellsAcrossWorld) - top] ?? [];
    let column = Math.floor(x * cellsAcrossWorld) - left;
    for (let i = 0; column >= 0 && i < runs.length; i += 2) {
      column -= runs[i];
      if (column < 0) {
        return names[runs[i + 1]] ?? null;
      }
    }
    return null;
  };
}
