import {addTo, headOf, reversed, tailOf, type Edge, type Vertex} from './edge';

/** Cuts edges wherever another one, or their own line again, meets them. */
export function splitAtJunctions(edges: readonly Edge[]): Edge[] {
  const seen = new Set<Vertex>();
  const junctions = new Set<Vertex>();
  for (const {line} of edges) {
    for (const vertex of line) {
      (seen.has(vertex) ? junctions : seen).add(vertex);
    }
  }
  const parts: Edge[] = [];
  for (const edge of edges) {
    const {line} = edge;
    let start = 0;
    for (let i = 1; i < line.length; i++) {
      if (i === line.length - 1 || junctions.has(line[i])) {
        parts.push({...edge, line: line.slice(start, i + 1)});
        start = i;
      }
    }
  }
  return parts;
}

/** Joins like edges end to end where nothing else meets them. */
export function joinChains(edges: readonly Edge[]): Edge[] {
  const meeting = new Map<Vertex, Edge[]>();
  for (const edge of edges) {
    addTo(meeting, tailOf(edge), edge);
    addTo(meeting, headOf(edge), edge);
  }
  const used = new Set<Edge>();

  const extend = (chain: Edge): Edge => {
    for (;;) {
      const end = headOf(chain);
      const met = meeting.get(end)!;
      const next = met.length === 2 && met.find(edge => !used.has(edge));
      if (!next) {
        return chain;
      }
      const onward = tailOf(next) === end ? next : reversed(next);
      if (!isAlike(chain, onward)) {
        return chain;
      }
      used.add(next);
      chain = {...chain, line: chain.line.concat(onward.line.slice(1))};
    }
  };

  const chains: Edge[] = [];
  for (const edge of edges) {
    if (!used.has(edge)) {
      used.add(edge);
      chains.push(extend(reversed(extend(edge))));
    }
  }
  return chains;
}

function isAlike(a: Edge, b: Edge): boolean {
  return (
    a.street === b.street &&
    a.way === b.way &&
    a.offGround === b.offGround &&
    a.forward === b.forward &&
    a.backward === b.backward &&
    a.borrowsWithinM === b.borrowsWithinM
  );
}
