export * from './basemap';
export * from './buildTiles';
export {BASEMAP_LAYERS} from './schema';
