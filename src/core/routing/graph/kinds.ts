import type {RouteStep} from '../router';
import type {PieceFile} from './format';
import {packIntegers, unpackIntegers} from './integers';

/** What many edges of a piece have in common. */
export interface EdgeKind {
  street: string | null;
  way: RouteStep['way'] | 'crossing';
  /** On a bridge or in a tunnel. */
  offGround: boolean;
  /** Cost as a percentage of length: 100 or more, or 0 for no passage. */
  forward: number;
  backward: number;
  /** Two edges have a route between them just when they share a network. */
  network: number;
}

type PackedKinds = Pick<PieceFile, 'streets' | 'kinds'>;

const WAYS: EdgeKind['way'][] = [
  'street',
  'crossing',
  'path',
  'bikePath',
  'stairs',
  'bridge',
];
const FIELD_COUNT = 6;

export function packKinds(kinds: readonly EdgeKind[]): PackedKinds {
  const streets = [...new Set(kinds.map(kind => kind.street))];
  const fields = kinds.flatMap(kind => [
    streets.indexOf(kind.street),
    WAYS.indexOf(kind.way),
    Number(kind.offGround),
    kind.forward,
    kind.backward,
    kind.network,
  ]);
  return {streets, kinds: packIntegers(fields)};
}

export function unpackKinds(packed: PackedKinds): EdgeKind[] {
  const fields = unpackIntegers(packed.kinds);
  const kinds: EdgeKind[] = [];
  for (let i = 0; i < fields.length; i += FIELD_COUNT) {
    kinds.push({
      street: packed.streets[fields[i]],
      way: WAYS[fields[i + 1]],
      offGround: fields[i + 2] === 1,
      forward: fields[i + 3],
      backward: fields[i + 4],
      network: fields[i + 5],
    });
  }
  return kinds;
}
