import type {ReactNode} from 'react';
import {useIsPastFirstFrame} from '../hooks/useIsPastFirstFrame';

interface AfterFirstFrameProps {
  children: ReactNode;
}

export function AfterFirstFrame({children}: AfterFirstFrameProps) {
  return useIsPastFirstFrame() && children;
}
