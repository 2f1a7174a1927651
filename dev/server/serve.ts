import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {build, createServer, preview} from 'vite';
import {scenePlugin} from './scenePlugin';
import {prepareScene, type Scene} from './scenes';

const host = '127.0.0.1';
const configFile = path.resolve('vite.config.mts');
const logLevel = 'warn';

export interface RunningPreview {
  /** The origin, with no closing slash. */
  url: string;
  close(): Promise<void>;
}

/** Serves the source with fast refresh, and resolves to its address. */
export async function serveSource(scene: Scene, port: number): Promise<string> {
  const server = await createServer({
    configFile,
    clearScreen: false,
    plugins: [scenePlugin(await prepareScene(scene))],
    server: {host, port, strictPort: true},
  });
  await server.listen();
  return `http://${host}:${port}`;
}

/** Makes a production build, which can then show any scene. */
export async function buildPreview(folder: string): Promise<void> {
  await build({
    configFile,
    logLevel,
    build: {outDir: path.resolve(folder), emptyOutDir: true},
  });
}

/** Serves what `buildPreview` made, on a free port. */
export async function serveBuild(
  folder: string,
  scene: Scene,
): Promise<RunningPreview> {
  const server = await preview({
    configFile: false,
    logLevel,
    appType: 'custom',
    plugins: [scenePlugin(await prepareScene(scene))],
    build: {outDir: path.resolve(folder)},
    preview: {host, port: 0},
  });
  const {port} = server.httpServer.address() as AddressInfo;
  return {url: `http://${host}:${port}`, close: () => server.close()};
}
