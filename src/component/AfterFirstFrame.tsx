import {useDeferredValue, type ReactNode} from 'react';

interface AfterFirstFrameProps {
  children: ReactNode;
}

/** Mounts its children in the background, so that they hold up no tap or gesture. */
export function AfterFirstFrame({children}: AfterFirstFrameProps) {
  return useDeferredValue(true, false) && children;
}
