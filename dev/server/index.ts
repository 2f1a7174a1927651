export {USUAL_RECORDING, type Scene} from './scenes';
export {
  buildPreview,
  serveBuild,
  serveSource,
  type RunningPreview,
} from './serve';
