export {buildBoard} from './board';
export {categoryOf} from './category';
export {outlookFor, type Outlook} from './outlook';
export type * from './station';
