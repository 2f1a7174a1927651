import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sirv from 'sirv';
import type {Connect, Plugin} from 'vite';
import {packFolder} from '../../tools/pack';
import {createFeedRoutes} from '../fakeFeed';
import type {PreviewSettings} from '../previewSettings';
import {reply, type Responder} from '../reply';
import {createLiveProxy, LIVE_FEED_PATH} from './liveProxy';
import {listFeedSources} from './scenes';

function asMiddleware(respond: Responder): Connect.NextHandleFunction {
  return async ({method = 'GET', originalUrl, headers}, response, next) => {
    try {
      const url = new URL(`http://${headers.host}${originalUrl}`);
      const answer = await respond(method, url);
      if (answer) {
        response.writeHead(answer.status, answer.headers).end(answer.body);
      }
    } catch (error) {
      next(error);
    }
  };
}

/** Serves the page, the map pack and the feeds, from source or from a build. */
export function scenePlugin(settings: PreviewSettings): Plugin {
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  const script = `<script id="settings" type="application/json">${json}</script>`;

  function addRoutes(app: Connect.Server, readPage: () => Promise<string>) {
    const sendPage = asMiddleware(async () => {
      const page = await readPage();
      return reply(
        200,
        'text/html',
        page.replace('<!--settings-->', () => script),
      );
    });
    app.use('/pack', sirv(packFolder(settings.city.id), {dev: true}));
    app.use('/feeds', asMiddleware(createFeedRoutes(listFeedSources())));
    if (settings.feedPath === LIVE_FEED_PATH) {
      app.use('/live', asMiddleware(createLiveProxy(settings.city.feedUrl)));
    }
    app.use((request, response, next) =>
      request.url?.split('?')[0] === '/'
        ? sendPage(request, response, next)
        : next(),
    );
  }

  return {
    name: 'scene',
    configureServer(server) {
      const file = path.join(server.config.root, 'index.html');
      addRoutes(server.middlewares, async () =>
        server.transformIndexHtml('/', await readFile(file, 'utf8')),
      );
    },
    configurePreviewServer(server) {
      const {outDir} = server.config.build;
      const file = path.join(outDir, 'index.html');
      addRoutes(server.middlewares, () => readFile(file, 'utf8'));
      // Vite's own handler gzips each answer anew, which the benchmark would time.
      server.middlewares.use(sirv(outDir));
    },
  };
}
