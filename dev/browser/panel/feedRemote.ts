import axios from 'axios';
import {pollFeed} from '../../../src/core/feed';
import type {Counts, Fault} from '../../fakeFeed';
import type {Phone} from '../standIns';

/** Reads the app's feed and, if it is this server's fake one, controls it. */
export function createFeedRemote(feedUrl: string, phone: Phone) {
  const isFake = feedUrl.startsWith(`${window.location.origin}/feeds/`);
  const controlUrl = (name: string) => new URL(name, feedUrl).href;

  async function get(url: string) {
    const {data} = await axios.get<string>(isFake ? `${url}?peek` : url, {
      responseType: 'text',
    });
    return {text: data, servedAt: null, receivedAt: Date.now()};
  }

  async function put(name: string, params: object) {
    await axios.put(controlUrl(name), null, {params});
    await phone.leaveAndReturn();
  }

  return {
    isFake,
    async readBoard() {
      const poll = {feedUrl, get, held: undefined, isRetry: false};
      return (await pollFeed({...poll, onCounts() {}})).board;
    },
    readFault: async () =>
      (await axios.get<string>(controlUrl('fault'))).data.trim(),
    setFault: (kind: Fault) => put('fault', {kind}),
    setCounts: (id: string, counts: Counts) => put('counts', {id, ...counts}),
  };
}

export type FeedRemote = ReturnType<typeof createFeedRemote>;
