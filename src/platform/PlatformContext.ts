import {createContext, useContext} from 'react';
import type {PlatformAdapters} from './PlatformAdapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platformAdapters = useContext(PlatformContext);
  if (platformAdapters === null)
    throw new Error('usePlatform needs a PlatformContext provider');
  return platformAdapters;
}
