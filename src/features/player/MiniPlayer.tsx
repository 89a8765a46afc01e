// PLACEHOLDER
import type {ReactElement} from 'react';

export function MiniPlayer(): ReactElement | null {
  return null;
}
