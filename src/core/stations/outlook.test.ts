import {readdirSync, readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {describeWithData} from '../../../test/support/describeWithData';
import {dataPath} from '../../../tools/dataFolder';
import {readStatuses} from '../feed';
import {categoryOf, outlookFor} from '.';

it.each([
  [1, 3, 9],
  [2, 7, 20],
  [4, 12, 32],
  [30, 14, 37],
])(
  '%d e-bikes are likely for %d minutes, and risky after %d',
  (ebikes, likely, maybe) => {
    const minutes = [0, likely, likely + 1, maybe, maybe + 1, 600];
    expect(minutes.map(away => outlookFor(ebikes, away)).join()).toBe(
      'likely,likely,maybe,maybe,risky,risky',
    );
  },
);

/** Each forecast for a free station, held against snapshots 3 to 40 minutes on. */
function replayDay() {
  const folder = dataPath('feeds', 'new-york-day');
  const snapshots = readdirSync(folder)
    .filter(name => name.endsWith('_status.json.gz'))
    .map(name => gunzipSync(readFileSync(`${folder}/${name}`)).toString())
    .map(text => readStatuses(text, new Map()));
  const results = {likely: [], maybe: [], risky: []};
  for (const start of snapshots) {
    for (const end of snapshots) {
      const minutes = (end.lastUpdated - start.lastUpdated) / 60;
      if (minutes < 3 || minutes > 40) {
        continue;
      }
      start.statusById.forEach((status, id) => {
        const later = end.statusById.get(id);
        if (later && categoryOf(status) === 'free') {
          const outlook = outlookFor(status.ebikes, minutes);
          results[outlook].push(categoryOf(later) === 'free');
        }
      });
    }
  }
  return Object.values(results).map(stayedFree => ({
    forecasts: stayedFree.length,
    percent: Math.round(
      (100 * stayedFree.filter(Boolean).length) / stayedFree.length,
    ),
  }));
}

describeWithData('a replay of a day in New York', () => {
  it('has likely, maybe and risky come true in that order', () => {
    expect(replayDay()).toEqual([
      {forecasts: 3778, percent: 92},
      {forecasts: 12372, percent: 83},
      {forecasts: 10827, percent: 61},
    ]);
  });
});
