export * from './label';
export * from './savedStation';
export * from './turnedFree';
