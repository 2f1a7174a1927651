import RBush, {type BBox} from 'rbush';
import {
  metresBetween,
  nearestOnSegment,
  partWay,
  type Point,
} from '../../src/core/routing/graph';
import type {Edge, Label} from './edge';

/** The cosine of the widest angle at which two lines run side by side. */
const PARALLEL = Math.cos((30 * Math.PI) / 180);
/** A shorter segment rounds a corner or a tree, and goes with its neighbours. */
const TELLING_M = 12;

type NamedLine = Pick<Edge<Point>, 'line' | 'label'>;

interface Segment extends BBox {
  a: Point;
  b: Point;
  label: Label;
}

/** Gives sidewalks and bike paths the name of the street that they follow. */
export class StreetNames {
  private readonly segments = new RBush<Segment>();

  constructor(streets: readonly NamedLine[]) {
    this.segments.load(
      streets.flatMap(({line, label}) =>
        line.slice(1).map((b, i) => {
          const a = line[i];
          return {
            minX: Math.min(a.x, b.x),
            minY: Math.min(a.y, b.y),
            maxX: Math.max(a.x, b.x),
            maxY: Math.max(a.y, b.y),
            a,
            b,
            label,
          };
        }),
      ),
    );
  }

  /** The edge with its name, in parts if it goes round a corner. */
  name(edge: Edge<Point>): Edge<Point>[] {
    const {line, label} = edge;
    if (label.borrowsWithinM === 0) {
      return [edge];
    }
    const lengths = line.slice(1).map((b, i) => metresBetween(line[i], b));
    const tellingM = Math.min(TELLING_M, Math.max(...lengths) / 2);
    const parts: {start: number; street: string | null}[] = [];
    lengths.forEach((metres, i) => {
      if (metres >= tellingM) {
        const street = this.beside(line[i], line[i + 1], label);
        if (street !== parts.at(-1)?.street) {
          parts.push({start: parts.length === 0 ? 0 : i, street});
        }
      }
    });
    return parts.map(({start, street}, i) => ({
      ...edge,
      label: {
        ...label,
        street,
        way:
          street !== label.street && label.way === 'path'
            ? 'street'
            : label.way,
      },
      line: line.slice(start, (parts[i + 1]?.start ?? line.length) + 1),
    }));
  }

  private beside(from: Point, to: Point, path: Label): string | null {
    const middle = partWay(from, to, 0.5);
    let leastM = path.borrowsWithinM;
    let {street} = path;
    for (const {a, b, label} of this.segments.search({
      minX: middle.x - leastM,
      minY: middle.y - leastM,
      maxX: middle.x + leastM,
      maxY: middle.y + leastM,
    })) {
      const cosine =
        ((to.x - from.x) * (b.x - a.x) + (to.y - from.y) * (b.y - a.y)) /
        (metresBetween(from, to) * metresBetween(a, b));
      // A path on the ground does not follow the viaduct above it.
      if (
        Math.abs(cosine) >= PARALLEL &&
        (path.offGround || !label.offGround)
      ) {
        const metres = metresBetween(middle, nearestOnSegment(middle, a, b));
        if (metres < leastM) {
          leastM = metres;
          street = label.street;
        }
      }
    }
    return street;
  }
}
