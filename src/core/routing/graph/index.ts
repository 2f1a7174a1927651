export * from './format';
export {Graph} from './graph';
export {Grid} from './grid';
export {packIntegers} from './integers';
export {packKinds, type EdgeKind} from './kinds';
export * from './piece';
export * from './plane';
export * from './shores';
