// PLACEHOLDER
import type {PropsWithChildren, ReactNode} from 'react';

export function CrashBoundary({children}: PropsWithChildren): ReactNode {
  return children;
}
