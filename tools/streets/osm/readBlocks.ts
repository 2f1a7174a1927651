import {open} from 'node:fs/promises';
import {inflateSync} from 'node:zlib';
import osmParser, {type OsmItem} from 'osm-pbf-parser';
import Pbf from 'pbf';

// The format's own limits.
const MOST_HEADER_BYTES = 64 * 1024;
const MOST_BLOCK_BYTES = 32 * 1024 * 1024;

const NOT_PBF = 'it is not an OpenStreetMap PBF file';

/**
 * Yields a file's items block by block. The blocks are framed here because the
 * library's own framing ends quietly on a cut-off file, and throws where
 * nothing can catch it on a damaged one.
 */
export async function* readBlocks(
  file: string,
): AsyncGenerator<{items: OsmItem[]; fraction: number}> {
  const handle = await open(file);
  try {
    const {size} = await handle.stat();
    const parser = new osmParser.PrimitivesParser();
    let position = 0;
    const take = async (length: number, most = length) => {
      if (length > most) {
        throw new Error(NOT_PBF);
      }
      if (position + length > size) {
        throw new Error('it is cut off');
      }
      const bytes = Buffer.alloc(length);
      await handle.read(bytes, 0, length, position);
      position += length;
      return bytes;
    };

    while (position < size) {
      const headerBytes = (await take(4)).readUInt32BE();
      const header = await take(headerBytes, MOST_HEADER_BYTES);
      const {type, blobBytes} = orDamaged(() => readHeader(header));
      const blob = await take(blobBytes, MOST_BLOCK_BYTES);
      const items: OsmItem[] | null = orDamaged(() => {
        parser.write({type, data: readBlob(blob)});
        return parser.read();
      });
      yield {items: items ?? [], fraction: position / size};
    }
  } finally {
    await handle.close();
  }
}

function orDamaged<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw new Error(`it is damaged, or ${NOT_PBF}`, {cause});
  }
}

function readHeader(bytes: Buffer) {
  return new Pbf(bytes).readFields(
    (field, header, pbf) => {
      if (field === 1) {
        header.type = pbf.readString();
      } else if (field === 3) {
        header.blobBytes = pbf.readVarint();
      }
    },
    {type: '', blobBytes: 0},
  );
}

function readBlob(bytes: Buffer): Buffer {
  const {data} = new Pbf(bytes).readFields<{data?: Buffer}>(
    (field, blob, pbf) => {
      if (field === 1) {
        blob.data = Buffer.from(pbf.readBytes());
      } else if (field === 3) {
        blob.data = inflateSync(pbf.readBytes(), {
          maxOutputLength: MOST_BLOCK_BYTES,
        });
      }
    },
    {},
  );
  if (!data) {
    throw new Error('A block is neither raw nor in zlib');
  }
  return data;
}
