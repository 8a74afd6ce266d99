import {createContext, useContext} from 'react';

import type {Viewport} from 'domain/arena/viewport.worklet';

export const ViewportContext = createContext<Viewport | undefined>(undefined);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (!viewport) {
    throw new Error('useViewport was called outside an arena');
  }
  return viewport;
}
