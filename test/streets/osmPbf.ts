import {deflateSync} from 'node:zlib';
import Pbf from 'pbf';
import type {StreetWay} from '../../tools/streets';

// Writes the blocks of an .osm.pbf. The field numbers are those of the format's
// fileformat.proto and osmformat.proto.

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function repeated(field: number, values: Uint8Array[]): Uint8Array {
  return message(pbf => values.forEach(v => pbf.writeBytesField(field, v)));
}

function deltas(values: number[]): number[] {
  return values.map((value, i) => value - (values[i - 1] ?? 0));
}

function block(type: string, data: Uint8Array): Buffer {
  const blob = repeated(3, [deflateSync(data)]);
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

function dataBlock(strings: string[], group: Uint8Array): Buffer {
  const table = repeated(
    1,
    strings.map(text => Buffer.from(text)),
  );
  const data = Buffer.concat([repeated(1, [table]), repeated(2, [group])]);
  return block('OSMData', data);
}

export function headerBlock(): Buffer {
  return block('OSMHeader', repeated(4, [Buffer.from('DenseNodes')]));
}

export function nodeBlock(nodes: StreetWay['nodes']): Buffer {
  const units = (axis: 'lat' | 'lon') =>
    deltas(nodes.map(node => Math.round(node[axis] * 1e7)));
  const dense = message(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({id}) => id)));
    pbf.writePackedSVarint(8, units('lat'));
    pbf.writePackedSVarint(9, units('lon'));
  });
  return dataBlock([''], repeated(2, [dense]));
}

export function wayBlock(ways: {tags: StreetWay['tags']; refs: number[]}[]) {
  const words = ways.flatMap(({tags}) => Object.entries(tags).flat());
  const strings = ['', ...new Set(words)];
  const places = (texts: string[]) => texts.map(text => strings.indexOf(text));
  const encoded = ways.map(({tags, refs}, i) =>
    message(pbf => {
      pbf.writeVarintField(1, i + 1);
      pbf.writePackedVarint(2, places(Object.keys(tags)));
      pbf.writePackedVarint(3, places(Object.values(tags)));
      pbf.writePackedSVarint(8, deltas(refs));
    }),
  );
  return dataBlock(strings, repeated(3, encoded));
}
