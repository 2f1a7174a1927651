import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {ReadableStream} from 'node:stream/web';

const megabytes = (bytes: number) => Math.round(bytes / 1e6);

async function* chunksOf(
  url: string,
  report: (step: string) => void,
): AsyncGenerator<Uint8Array> {
  const {status, statusText, headers, body} = await fetch(url);
  if (status !== 200) {
    await body?.cancel();
    throw new Error(`the server answered ${status} ${statusText}.`);
  }
  const total = megabytes(Number(headers.get('content-length')));
  let received = 0;
  try {
    for await (const chunk of body as ReadableStream<Uint8Array>) {
      received += chunk.length;
      report(
        `downloading, ${megabytes(received)}${total ? ` of ${total}` : ''} MB`,
      );
      yield chunk;
    }
  } catch (cause) {
    throw new Error('the download was cut short', {cause});
  }
}

/**
 * Streams an address to a file in `folder`, unless it is already there, and
 * reads the file. One that cannot be read is not kept.
 */
export async function readDownload<Data>(
  url: string,
  folder: string,
  report: (step: string) => void,
  read: (file: string) => Promise<Data>,
): Promise<Data> {
  const tag = createHash('sha1').update(url).digest('hex').slice(0, 8);
  const file = path.join(
    folder,
    `${tag}-${path.basename(new URL(url).pathname)}`,
  );
  const partial = `${file}.partial`;
  try {
    if (!existsSync(file)) {
      await mkdir(folder, {recursive: true});
      await writeFile(partial, chunksOf(url, report));
      await rename(partial, file);
    }
    return await read(file);
  } catch (error) {
    await Promise.all([partial, file].map(name => rm(name, {force: true})));
    throw error;
  }
}
