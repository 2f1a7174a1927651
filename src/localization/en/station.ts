import {counted} from '../counted';

export const station = {
  tag: {free: 'FREE', paid: 'PAID', none: 'NO E-BIKES', closed: 'CLOSED'},
  ebikes: counted('e-bike', 'e-bikes'),
  classic: counted('classic', 'classic'),
  classicBikes: counted('classic bike', 'classic bikes'),
  docks: counted('open dock', 'open docks'),
  walk: (duration: string) => `${duration} walk`,
  reported: (age: string) => `reported ${age} ago`,
  neverReported: 'no report time',
  gone: 'No longer in the feed',
  goneHelp: 'The operator may have removed or moved this station.',
  notRenting: 'This station is not renting bikes.',
  notReturning: 'This station is not taking returns.',
  noWalk: 'Cut off: no walking route from here',
  longWayRound: (distance: string, duration: string) =>
    `Cut off: the walk is ${distance}, ${duration}`,
  byStreet: (distance: string, duration: string) =>
    `By street the walk is ${distance}, ${duration}`,
  outlook: {
    likely: 'Likely still free when you arrive',
    maybe: 'May still be free when you arrive',
    risky: 'Could well be gone when you arrive',
  },
  lastEbike: 'Last e-bike',
  assistTip: {
    before: 'After scanning, choose ',
    choice: 'low assist',
    after: ': free for members. Full assist costs the per-minute fee.',
  },
  paidTip:
    'Low assist is free for members only when no classic bikes are left. Until then, low and full assist cost the per-minute fee.',
  membershipNote:
    'The free ride needs a membership. Non-members pay per minute.',
  walkHere: 'Walk here',
  bikeNearby: 'Bike Nearby',
  save: 'Save',
  unsave: 'Unsave',
};
