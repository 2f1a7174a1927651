export * from './router';
export type {Reach, Streets} from './streets';
