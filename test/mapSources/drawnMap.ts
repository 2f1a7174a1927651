import type {LatLon} from '../../src/core/geo';
import {project, type TileReader} from '../../src/core/map';
import {
  boxAround,
  scaled,
  squaresOf,
  squaresUnder,
  type Point,
} from '../../tools/tiles/geometry';
import type {Label} from '../../tools/tiles/labels';
import {cornersOf} from '../../tools/tiles/labels/labelBoard';
import {measure} from '../../tools/tiles/labels/measure';

/** The lines or rings of a tile's path text. */
export function parsePath(d: string): Point[][] {
  return d
    .split('M')
    .slice(1)
    .map(subpath => {
      const pen = {x: 0, y: 0};
      return [...subpath.matchAll(/(-?\d+) ?(-?\d+)/g)].map(([, dx, dy]) => ({
        x: (pen.x += Number(dx)),
        y: (pen.y += Number(dy)),
      }));
    });
}

/** Points that cover a label, about three points apart. */
function inkOf(label: Label): Point[] {
  const [a, b, , d] = cornersOf(label, 0);
  const steps = {minX: 0, minY: 0, maxX: Math.ceil(label.width / 3), maxY: 6};
  return [...squaresOf(steps)].map(({x, y}) => ({
    x: a.x + ((b.x - a.x) * x) / steps.maxX + ((d.x - a.x) * y) / steps.maxY,
    y: a.y + ((b.y - a.y) * x) / steps.maxX + ((d.y - a.y) * y) / steps.maxY,
  }));
}

/** Lays out five by five tiles as a screen would, and lists what is wrong with their labels. */
export async function inspectLabels(
  reader: TileReader,
  centre: LatLon,
  z: number,
  size: number,
) {
  const tiles = [
    ...squaresOf(
      squaresUnder(boxAround([scaled(project(centre), 2 ** z)], 2), 1),
    ),
  ];
  const shown = new Set(tiles.map(({x, y}) => `${x} ${y}`));
  const labels = new Map<string, Label & {drawnBy: string[]}>();
  for (const tile of tiles) {
    const {view, labelGroups} = await reader.read({z, ...tile});
    for (const group of labelGroups.filter(({minSize}) => size >= minSize)) {
      for (const {text, angle, ...at} of group.labels) {
        const x = (tile.x + (at.x - view.x) / view.side) * size;
        const y = (tile.y + (at.y - view.y) / view.side) * size;
        const key = `${text} ${x} ${y}`;
        const drawnBy = [
          ...(labels.get(key)?.drawnBy ?? []),
          `${tile.x} ${tile.y}`,
        ];
        labels.set(key, {...measure(group.kind, text), x, y, angle, drawnBy});
      }
    }
  }

  const faults = new Set<string>();
  const inked = new Map<string, Label>();
  for (const label of labels.values()) {
    if (Math.abs(label.angle) > 90) {
      faults.add(`${label.text} is upside down`);
    }
    for (const {x, y} of inkOf(label)) {
      const tile = `${Math.floor(x / size)} ${Math.floor(y / size)}`;
      if (shown.has(tile) && !label.drawnBy.includes(tile)) {
        faults.add(`${label.text} is cut off`);
      }
      const spot = `${Math.floor(x / 4)} ${Math.floor(y / 4)}`;
      const other = inked.get(spot) ?? label;
      if (other !== label) {
        faults.add(`${label.text} touches ${other.text}`);
      }
      inked.set(spot, label);
    }
  }
  return {labels: [...labels.values()], faults: [...faults]};
}
