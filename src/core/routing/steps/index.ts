export type {Stretch} from './runs';
export {toSteps} from './steps';
