export * from './manifest';
export type {MapPack, PackPart} from './mapPack';
export * from './readPack';
