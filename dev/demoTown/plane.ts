/** Metres east and north of the town's centre. */
export type Point = readonly [x: number, y: number];
/** A ring is a line that ends where it began. */
export type Line = readonly Point[];

/** Lets a street that ends exactly on another count as meeting it. */
const SLACK = 1e-7;

export function gap(a: Point, b: Point): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function segmentsOf(line: Line): [Point, Point][] {
  return line.slice(1).map((end, i) => [line[i], end]);
}

function crossing(a: Point, b: Point, c: Point, d: Point): Point | null {
  const [abX, abY] = [b[0] - a[0], b[1] - a[1]];
  const [cdX, cdY] = [d[0] - c[0], d[1] - c[1]];
  const [acX, acY] = [c[0] - a[0], c[1] - a[1]];
  const area = abX * cdY - abY * cdX;
  const shares = [
    (acX * cdY - acY * cdX) / area,
    (acX * abY - acY * abX) / area,
  ];
  const meets = shares.every(share => share > -SLACK && share < 1 + SLACK);
  return meets && Math.abs(area) > 1 ? between(a, b, shares[0]) : null;
}

/** The segment from `a` to `b`, with a point wherever another crosses it. */
export function cut(a: Point, b: Point, others: readonly Line[]): Line {
  const crossings = others
    .map(([c, d]) => crossing(a, b, c, d))
    .filter(point => point !== null)
    .sort((p, q) => gap(a, p) - gap(a, q));
  return [a, ...crossings, b];
}

export function isInside([x, y]: Point, ring: Line): boolean {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1];
    const b = ring[i];
    if (a[1] > y !== b[1] > y) {
      inside = inside !== x < between(a, b, (y - a[1]) / (b[1] - a[1]))[0];
    }
  }
  return inside;
}

export function closed(corners: Line): Line {
  return [...corners, corners[0]];
}

/** A smooth ring, made by cutting off the corners three times over. */
export function rounded(corners: Line): Line {
  let ring = closed(corners);
  for (let pass = 0; pass < 3; pass++) {
    ring = closed(
      segmentsOf(ring).flatMap(([a, b]) => [
        between(a, b, 0.25),
        between(a, b, 0.75),
      ]),
    );
  }
  return ring;
}

/** An uneven oval, anticlockwise. */
export function blob([x, y]: Point, radiusX: number, radiusY: number): Line {
  return rounded(
    Array.from({length: 8}, (_, i) => {
      const angle = (i * Math.PI) / 4;
      const swell = 1 + 0.16 * Math.sin(3 * angle + x);
      return [
        x + Math.cos(angle) * radiusX * swell,
        y + Math.sin(angle) * radiusY * swell,
      ];
    }),
  );
}

/** Shrinks a smooth, anticlockwise ring. */
export function inset(ring: Line, metres: number): Line {
  return closed(
    segmentsOf(ring).map(([a, b]) => {
      const [x, y] = between(a, b, 0.5);
      const scale = metres / gap(a, b);
      return [x - (b[1] - a[1]) * scale, y + (b[0] - a[0]) * scale];
    }),
  );
}
