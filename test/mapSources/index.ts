export * from './drawnMap';
export * from './osmFile';
export * from './pmtilesFile';
export * from './riverTown';
export * from './sourceServer';
