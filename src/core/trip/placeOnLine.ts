import {METRES_PER_DEGREE, type LatLon} from '../geo';

// Where a line doubles back, as on a bridge's ramp, the nearer pass in trip order wins.
const COST_PER_METRE_SKIPPED = 0.1;
const MOST_COST_OF_SKIPPING = 25;

/** How far a point is from a line, and what share of the line lies before it. */
export function placeOnLine(
  point: LatLon,
  line: readonly LatLon[],
  lastShare: number,
) {
  const eastScale = METRES_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
  const xs = line.map(({lon}) => (lon - point.lon) * eastScale);
  const ys = line.map(({lat}) => (lat - point.lat) * METRES_PER_DEGREE);

  const passes = [{offM: Math.hypot(xs[0], ys[0]), alongM: 0}];
  let lengthM = 0;
  for (let i = 1; i < line.length; i++) {
    const [x, y] = [xs[i - 1], ys[i - 1]];
    const [dx, dy] = [xs[i] - x, ys[i] - y];
    const segmentM = Math.hypot(dx, dy);
    const t =
      segmentM && Math.min(1, Math.max(0, -(x * dx + y * dy) / segmentM ** 2));
    passes.push({
      offM: Math.hypot(x + t * dx, y + t * dy),
      alongM: lengthM + t * segmentM,
    });
    lengthM += segmentM;
  }

  const cost = ({offM, alongM}: (typeof passes)[number]) =>
    offM +
    Math.min(
      MOST_COST_OF_SKIPPING,
      Math.abs(alongM - lastShare * lengthM) * COST_PER_METRE_SKIPPED,
    );
  const best = passes.reduce((a, b) => (cost(b) < cost(a) ? b : a));
  return {
    offM: passes.reduce((least, {offM}) => Math.min(least, offM), Infinity),
    share: lengthM && best.alongM / lengthM,
  };
}
