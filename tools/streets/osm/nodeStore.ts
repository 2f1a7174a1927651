import type {StreetWay} from '../streetWay';

type StreetNode = StreetWay['nodes'][number];

const BUCKETS = 2 ** 23;
const PAGE_NODES = 2 ** 16;
/** An id's part above BUCKETS, latitude, longitude, and the bucket's next node. */
const FIELDS = 4;
const UNITS_PER_DEGREE = 1e7;

/**
 * Nodes by id, at 16 bytes each. A download has tens of millions, more than a
 * Map can hold, and they come before the ways that tell which of them matter.
 */
export class NodeStore {
  private readonly lastInBucket = new Int32Array(BUCKETS);
  private readonly pages: Int32Array[] = [];
  /** Nodes are numbered from 1, so that 0 means none. */
  private count = 0;

  add({id, lat, lon}: StreetNode): void {
    const node = ++this.count;
    const page = (this.pages[Math.floor(node / PAGE_NODES)] ??= new Int32Array(
      PAGE_NODES * FIELDS,
    ));
    const at = (node % PAGE_NODES) * FIELDS;
    const bucket = id & (BUCKETS - 1);
    page[at] = Math.floor(id / BUCKETS);
    page[at + 1] = Math.round(lat * UNITS_PER_DEGREE);
    page[at + 2] = Math.round(lon * UNITS_PER_DEGREE);
    page[at + 3] = this.lastInBucket[bucket];
    this.lastInBucket[bucket] = node;
  }

  get(id: number): StreetNode | null {
    for (let node = this.lastInBucket[id & (BUCKETS - 1)]; node > 0;) {
      const page = this.pages[Math.floor(node / PAGE_NODES)];
      const at = (node % PAGE_NODES) * FIELDS;
      if (page[at] === Math.floor(id / BUCKETS)) {
        return {
          id,
          lat: page[at + 1] / UNITS_PER_DEGREE,
          lon: page[at + 2] / UNITS_PER_DEGREE,
        };
      }
      node = page[at + 3];
    }
    return null;
  }
}
