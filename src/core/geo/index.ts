export * from './bounds';
export * from './distance';
export * from './pace';
export type {LatLon} from './latLon';
export * from './rider';
