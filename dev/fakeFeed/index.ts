export {createFakeFeed, type FakeFeed} from './fakeFeed';
export type {Fault} from './faults';
export {createFeedRoutes} from './feedRoutes';
export type {FeedSource} from './feedSource';
export {listRecordings, recordedSource} from './recording';
export {
  SCANNER_LINK,
  stationListSource,
  type Counts,
  type FakeStation,
} from './stationList';
