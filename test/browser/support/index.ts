import {expect, test as base} from '@playwright/test';
import {serveBuild, type RunningPreview} from '../../../dev/server';
import {createTestApp, type TestApp, type TestCity} from './testApp';
import {createTestFeed, skipWithoutData, type TestFeed} from './testFeed';

export {landmarks} from '../../../dev/demoTown';
export {SCANNER_LINK, type FakeStation} from '../../../dev/fakeFeed';
export {expect, type TestApp, type TestFeed};

interface TestFixtures {
  app: TestApp;
  feed: TestFeed;
  /** Any other page error or console error fails the test. */
  allowError(pattern: RegExp): void;
}

interface WorkerFixtures {
  addressOf(city: TestCity): Promise<string>;
}

// Chromium's own line about a feed that the test broke.
const FAILED_FEED_REQUEST = /^Failed to load resource.*\/feeds\//;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  addressOf: [
    async ({}, provide) => {
      const servers = new Map<TestCity, RunningPreview>();
      await provide(async city => {
        if (city === 'new-york') {
          skipWithoutData();
        }
        const server =
          servers.get(city) ??
          (await serveBuild(process.env.PREVIEW_BUILD!, city));
        servers.set(city, server);
        return server.url;
      });
      await Promise.all([...servers.values()].map(server => server.close()));
    },
    {scope: 'worker'},
  ],

  feed: async ({page}, provide) => {
    await provide(await createTestFeed(page));
    await page.unrouteAll({behavior: 'ignoreErrors'});
  },

  app: ({page, feed, addressOf}, provide) =>
    provide(createTestApp(page, feed, addressOf)),

  allowError: [
    async ({page}, provide) => {
      const allowed = [FAILED_FEED_REQUEST];
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack || error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      await provide(pattern => allowed.push(pattern));
      expect(
        errors.filter(text => !allowed.some(pattern => pattern.test(text))),
        'errors in the page',
      ).toEqual([]);
    },
    {auto: true},
  ],
});
