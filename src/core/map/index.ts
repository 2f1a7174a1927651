export * from './labelFormat';
export * from './mercator';
export * from './neighbourhoods';
export * from './tileFormat';
export type {TileLabel, TilePicture} from './tilePicture';
export * from './tileReader';
