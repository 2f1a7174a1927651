import {lengthOf} from '../../src/core/routing/graph';
import {headOf, tailOf, turnRound, type Edge, type Label} from './edge';

/** A shorter edge, such as a kerb ramp, takes the label of the one it joins. */
const STUB_M = 10;

/** Cuts edges wherever another one, or their own line again, meets them. */
export function splitAtJunctions(
  edges: readonly Edge[],
  vertexCount: number,
): Edge[] {
  const uses = new Uint16Array(vertexCount);
  edges.forEach(({line}) => line.forEach(({id}) => uses[id]++));
  const parts: Edge[] = [];
  for (const edge of edges) {
    const {line} = edge;
    let start = 0;
    for (let i = 1; i < line.length; i++) {
      if (i === line.length - 1 || uses[line[i].id] > 1) {
        parts.push({...edge, line: line.slice(start, i + 1)});
        start = i;
      }
    }
  }
  return parts;
}

/** Joins like edges end to end where nothing else meets them, in place. */
export function joinChains(edges: Edge[], vertexCount: number): Edge[] {
  const degree = new Uint16Array(vertexCount);
  // Where just two edges meet, the XOR of their numbers gives one from the other.
  const pair = new Int32Array(vertexCount);
  edges.forEach((edge, i) => {
    for (const {id} of [tailOf(edge), headOf(edge)]) {
      degree[id]++;
      pair[id] ^= i;
    }
  });
  const used = new Uint8Array(edges.length);

  const extendHead = (first: number) => {
    const chain = edges[first];
    for (let last = first; degree[headOf(chain).id] === 2;) {
      last ^= pair[headOf(chain).id];
      if (used[last] || !append(chain, edges[last])) {
        return;
      }
      used[last] = 1;
    }
  };

  const chains: Edge[] = [];
  edges.forEach((edge, i) => {
    if (!used[i]) {
      used[i] = 1;
      extendHead(i);
      turnRound(edge);
      extendHead(i);
      chains.push(edge);
    }
  });
  return chains;
}

function append(chain: Edge, next: Edge): boolean {
  if (tailOf(next) !== headOf(chain)) {
    turnRound(next);
  }
  const label = sharedLabel(chain, next);
  if (
    !label ||
    chain.forward !== next.forward ||
    chain.backward !== next.backward
  ) {
    return false;
  }
  chain.label = label;
  chain.line = chain.line.concat(next.line.slice(1));
  return true;
}

function sharedLabel(a: Edge, b: Edge): Label | null {
  const [long, short] = lengthOf(a.line) > lengthOf(b.line) ? [a, b] : [b, a];
  const agree = (key: keyof Label) => a.label[key] === b.label[key];
  const isAlike = agree('street') && agree('way') && agree('borrowsWithinM');
  const isStub = lengthOf(short.line) < STUB_M && short.label.way !== 'stairs';
  return agree('offGround') && (isAlike || isStub) ? long.label : null;
}
