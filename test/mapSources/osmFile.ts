import {deflateSync} from 'node:zlib';
import Pbf from 'pbf';
import type {StreetWay} from '../../tools/streets';

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, i) => value - (values[i - 1] ?? 0));
}

function fileBlock(type: string, content: Uint8Array): Buffer {
  const blob = message(pbf => pbf.writeBytesField(3, deflateSync(content)));
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

/** An .osm.pbf file of the ways and their nodes. */
export function osmFile(ways: StreetWay[]): Buffer {
  const nodes = [
    ...new Map(
      ways.flatMap(way => way.nodes.map(node => [node.id, node])),
    ).values(),
  ];
  const strings = [
    '',
    ...new Set(ways.flatMap(({tags}) => Object.entries(tags).flat())),
  ];
  const indexed = (texts: string[]) => texts.map(text => strings.indexOf(text));
  const denseNodes = message(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({id}) => id)));
    pbf.writePackedSVarint(
      8,
      deltas(nodes.map(({lat}) => Math.round(lat * 1e7))),
    );
    pbf.writePackedSVarint(
      9,
      deltas(nodes.map(({lon}) => Math.round(lon * 1e7))),
    );
  });
  const wayMessages = ways.map((way, n) =>
    message(pbf => {
      pbf.writeVarintField(1, n + 1);
      pbf.writePackedVarint(2, indexed(Object.keys(way.tags)));
      pbf.writePackedVarint(3, indexed(Object.values(way.tags)));
      pbf.writePackedSVarint(8, deltas(way.nodes.map(({id}) => id)));
    }),
  );
  const repeated = (field: number, items: Uint8Array[]) =>
    message(pbf => items.forEach(item => pbf.writeBytesField(field, item)));
  const block = Buffer.concat([
    repeated(1, [
      repeated(
        1,
        strings.map(text => Buffer.from(text)),
      ),
    ]),
    repeated(2, [repeated(2, [denseNodes]), repeated(3, wayMessages)]),
  ]);
  return Buffer.concat([
    fileBlock('OSMHeader', repeated(4, [Buffer.from('DenseNodes')])),
    fileBlock('OSMData', block),
  ]);
}
