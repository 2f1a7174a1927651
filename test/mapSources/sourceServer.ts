import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

type Fault = 'ignoresRanges' | 'cutsOff' | 'failsOnce';

/** Serves files, with ranges, on a free port of this computer. */
export async function startSourceServer(files: Record<string, Buffer>) {
  const requests: {name: string; range?: string}[] = [];
  const faults: Record<string, Fault> = {};
  const server = createServer(({url = '', headers: {range}}, response) => {
    const name = url.slice(1);
    requests.push({name, range});
    if (!files[name] || faults[name] === 'failsOnce') {
      delete faults[name];
      response.writeHead(files[name] ? 503 : 404).end();
      return;
    }
    const span = faults[name] !== 'ignoresRanges' && range?.match(/\d+/g);
    const body = span
      ? files[name].subarray(Number(span[0]), Number(span[1]) + 1)
      : files[name];
    const rangeStatus = body.length > 0 ? 206 : 416;
    response.writeHead(span ? rangeStatus : 200, {
      'content-length': body.length,
    });
    if (faults[name] === 'cutsOff') {
      response.write(body.subarray(0, body.length >> 1), () =>
        response.destroy(),
      );
    } else {
      response.end(body);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files,
    faults,
    requests,
    close: () =>
      new Promise(closed => server.close(closed).closeAllConnections()),
  };
}
