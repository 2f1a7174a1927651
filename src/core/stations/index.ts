export type * from './station';
