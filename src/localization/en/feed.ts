export const feed = {
  updated: (age: string) => `updated ${age} ago`,
  stale: 'Data may be out of date',
  offline: 'You are offline',
  refresh: 'Refresh',
  refreshFailed: 'Could not refresh stations',
  loading: 'Loading stations…',
  loadFailed: 'Could not load stations',
  offlineHelp: 'Stations will load when you are back online.',
  closed: 'No station is renting right now',
  closedHelp: 'The system may be closed. Check the official app.',
  noEbikeCounts: 'This feed has no e-bike counts',
  noEbikeCountsHelp: 'Without them, free stations cannot be told apart.',
  failure: {
    unreachable: 'The feed could not be reached.',
    timeout: 'The feed took too long to answer.',
    refused: 'The feed answered with an error.',
    unreadable:
      'The answer was not station data. Does this Wi-Fi need a login?',
    empty: 'The feed listed no stations.',
    tooLarge: 'The feed was too large to read.',
  },
};
